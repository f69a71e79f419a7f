export interface AudioOutput {}
