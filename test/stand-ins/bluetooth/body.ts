interface Body {
  bpm: number;
  systolic: number;
  diastolic: number;
  mean: number;
  tenthsCelsius: number;
  spo2: number;
}

/** A healthy traveller, the same for every sensor. */
export function bodyAt(t: number): Body {
  const wave = (periodS: number): number => Math.sin((2 * Math.PI * t) / 1000 / periodS);
  const effort = 0.7 * wave(410) + 0.3 * wave(67);
  const systolic = Math.round(122 + 7 * effort);
  const diastolic = Math.round(79 + 4 * effort);
  return {
    bpm: Math.round(88 + 16 * effort + 2 * wave(11)),
    systolic,
    diastolic,
    mean: Math.round((systolic + 2 * diastolic) / 3),
    tenthsCelsius: Math.round(368 + 2 * wave(900)),
    spo2: Math.round(97.5 - effort),
  };
}
