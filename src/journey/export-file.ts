export const EXPORT_FORMATS = ['kmz', 'gpx', 'csv', 'json'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

export interface ExportFile {
  id: string;
  /** Null once the journey has been deleted: the file is then an orphan. */
  journeyId: string | null;
  format: ExportFormat;
  /** Relative to the documents folder, which moves when iOS updates the app. */
  path: string;
  sizeBytes: number;
  createdAt: number;
  /** What a private export left out, so that the right file is shared again later. */
  endsHidden: boolean;
  healthLeftOut: boolean;
}
