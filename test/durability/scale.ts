/** The tests in this folder run short in `npm test`, and long in `npm run test:soak`. */
export const scaled = <T>(sizes: { short: T; long: T }) =>
  process.env.SOAK ? sizes.long : sizes.short;
