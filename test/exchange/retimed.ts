/** As many of the samples as there are times, each moved to one of them. */
export const retimed = <Sample>(samples: Sample[], times: number[]) =>
  samples.slice(0, times.length).map((sample, index) => ({ ...sample, t: times[index]! }));
