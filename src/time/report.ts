/** Takes note of a failure that the app has survived. It never throws. */
export type Report = (error: unknown) => void;
