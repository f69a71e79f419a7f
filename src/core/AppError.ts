/** Failures that the interface explains to the user. */
export type ErrorCode =
  | 'no_audio_track'
  | 'unsupported_format'
  | 'protected_file'
  | 'duration_limit_exceeded'
  | 'storage_full'
  | 'target_out_of_range'
  | 'gallery_access_denied'
  | 'file_unavailable'
  | 'audio_missing'
  | 'newer_database'
  | 'offline'
  | 'cancelled'
  | 'unexpected_error';

export class AppError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string) {
    super(message);
    this.name = 'AppError';
    this.code = code;
  }
}

export function getErrorCode(error: unknown): ErrorCode {
  return error instanceof AppError ? error.code : 'unexpected_error';
}
