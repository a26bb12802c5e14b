import type { Maps } from './map-view';

interface Account {
  key?: string;
  dayStyle?: string;
  nightStyle?: string;
}

export function mapTilerStyleUrls({ key, dayStyle, nightStyle }: Account): Maps['styleUrls'] {
  if (!key) return null;
  const urlOf = (id: string): string => `https://api.maptiler.com/maps/${id}/style.json?key=${key}`;
  return { day: urlOf(dayStyle || 'streets-v4'), night: urlOf(nightStyle || 'streets-v4-dark') };
}
