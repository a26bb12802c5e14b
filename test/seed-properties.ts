import fc from 'fast-check';

// A fixed seed keeps every run alike; SEED explores other cases.
fc.configureGlobal({ seed: Number(process.env.SEED ?? 20270108) });
