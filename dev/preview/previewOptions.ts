import type { FakeBillingState } from '../billing/FakeBillingService';
import type { ProjectSeed } from '../device/seedProjects';

/** Passed as JSON in the page's `options` query parameter. */
export interface PreviewOptions {
  /** When set, even to an empty list, the app starts with these projects and stores nothing. */
  projects?: SongSeed[];
  /** The store's state; it applies only together with `projects`. */
  billing?: Partial<FakeBillingState>;
  /** The system's text size; 2 is 200%. */
  fontScale?: number;
}

/** A project whose audio is the sample song. */
export interface SongSeed extends Omit<ProjectSeed, 'file'> {
  title: string;
  /** 3:00 by default. */
  durationMs?: number;
}

export function createPreviewUrl(options: PreviewOptions): string {
  return `/?${new URLSearchParams({ options: JSON.stringify(options) })}`;
}

export function parsePreviewOptions(query: string): PreviewOptions {
  return JSON.parse(new URLSearchParams(query).get('options') ?? '{}');
}
