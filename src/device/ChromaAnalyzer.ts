import type { Chromagram } from '../core/chromagram';
import type { PcmFile } from '../core/pcm';
import type { AudioJob } from './AudioJob';

export interface ChromaAnalyzer {
  measureChroma(source: PcmFile): AudioJob<Chromagram>;
}
