import { SAMPLE_RATE_HZ } from '../../src/core/pcm';
import { applyGain, measurePeak } from './samples';
import type { AudioClip } from './wav';

/** 96 beats a minute in 4/4, so that 72 bars last 3:00. */
const BEAT_SECONDS = 0.625;
const BAR_SECONDS = 4 * BEAT_SECONDS;
const SONG_PEAK = 0.8;

const NOTE_SECONDS = 2.5;
const ATTACK_SECONDS = 0.006;
const DECAY_PER_SECOND = 1.7;
const HARMONIC_AMPLITUDES = [1, 0.42, 0.16, 0.09, 0.03];

/** MIDI note numbers in D major: bass, then the triad. */
const D_MAJOR = [38, 57, 62, 66];
const A_MAJOR = [45, 57, 61, 64];
const B_MINOR = [47, 59, 62, 66];
const G_MAJOR = [43, 55, 59, 62];

/** One note a beat; 0 lets the previous note ring. */
// prettier-ignore
const PHRASE = [
  { chord: D_MAJOR, melody: [78, 0, 76, 74] },
  { chord: A_MAJOR, melody: [76, 0, 69, 73] },
  { chord: B_MINOR, melody: [74, 0, 78, 81] },
  { chord: G_MAJOR, melody: [79, 0, 0, 78] },
  { chord: D_MAJOR, melody: [78, 81, 78, 74] },
  { chord: G_MAJOR, melody: [71, 74, 79, 78] },
  { chord: A_MAJOR, melody: [76, 0, 73, 76] },
  { chord: D_MAJOR, melody: [74, 0, 0, 0] },
];
const ARPEGGIO_CHORD_INDICES = [1, 2, 3, 2, 1, 2, 3, 2];

/** Levels at equal steps through the song: introduction, verses, choruses, a bridge and an ending. */
const LEVEL_CURVE = [
  0.12, 0.3, 0.45, 0.42, 0.55, 0.85, 0.8, 0.4, 0.5, 0.62, 0.22, 0.3, 0.7, 1,
  0.95, 0.85, 0.45, 0.28, 0.14,
];

const noteCache = new Map<number, Float32Array>();

/** A struck string: each harmonic is a damped resonator, and higher ones decay faster. */
function synthesizeNote(midiNote: number): Float32Array {
  const note = new Float32Array(NOTE_SECONDS * SAMPLE_RATE_HZ);
  const frequencyHz = 440 * 2 ** ((midiNote - 69) / 12);
  HARMONIC_AMPLITUDES.forEach((amplitude, harmonicIndex) => {
    const harmonic = harmonicIndex + 1;
    const angle = (2 * Math.PI * frequencyHz * harmonic) / SAMPLE_RATE_HZ;
    const damping = Math.exp((-DECAY_PER_SECOND * harmonic) / SAMPLE_RATE_HZ);
    const feedback = 2 * damping * Math.cos(angle);
    let previous = 0;
    let current = amplitude * Math.sin(angle);
    for (let frame = 0; frame < note.length; frame++) {
      note[frame] += current;
      const next = feedback * current - damping * damping * previous;
      previous = current;
      current = next;
    }
  });
  return note.map((sample, frame) => {
    const attack = Math.min(1, frame / (ATTACK_SECONDS * SAMPLE_RATE_HZ));
    const release = 1 - (frame / note.length) ** 2;
    return sample * attack * release;
  });
}

function getNote(midiNote: number): Float32Array {
  const note = noteCache.get(midiNote) ?? synthesizeNote(midiNote);
  noteCache.set(midiNote, note);
  return note;
}

function getLevel(songFraction: number): number {
  const position = songFraction * (LEVEL_CURVE.length - 1);
  const index = Math.floor(position);
  const levelChange = LEVEL_CURVE[index + 1] - LEVEL_CURVE[index];
  return LEVEL_CURVE[index] + levelChange * (position - index);
}

/** A keyboard piece in D major. The dynamics span `durationMs`, whatever its value. */
export function generateSampleSong(durationMs: number): AudioClip {
  const frameCount = Math.round((durationMs * SAMPLE_RATE_HZ) / 1000);
  const samples = new Float32Array(2 * frameCount);

  /** `pan` runs from 0 (left) to 1 (right). */
  function mixNote(midiNote: number, seconds: number, gain: number, pan = 0.5) {
    const startFrame = Math.round(seconds * SAMPLE_RATE_HZ);
    if (midiNote === 0 || startFrame >= frameCount) {
      return;
    }
    const note = getNote(midiNote).subarray(0, frameCount - startFrame);
    const level = gain * getLevel(startFrame / frameCount);
    for (let frame = 0; frame < note.length; frame++) {
      samples[2 * (startFrame + frame)] += note[frame] * level * (1 - pan);
      samples[2 * (startFrame + frame) + 1] += note[frame] * level * pan;
    }
  }

  const barCount = Math.ceil(durationMs / 1000 / BAR_SECONDS);
  for (let barIndex = 0; barIndex < barCount; barIndex++) {
    const { chord, melody } = PHRASE[barIndex % PHRASE.length];
    const barSeconds = barIndex * BAR_SECONDS;
    const isLastBar = barIndex === barCount - 1;
    mixNote(chord[0], barSeconds, 0.8);
    melody.forEach((midiNote, beat) =>
      mixNote(midiNote, barSeconds + beat * BEAT_SECONDS, 0.85, 0.58),
    );
    ARPEGGIO_CHORD_INDICES.slice(0, isLastBar ? 3 : undefined).forEach(
      (chordIndex, step) => {
        const seconds = barSeconds + (step * BEAT_SECONDS) / 2;
        mixNote(chord[chordIndex], seconds, 0.5, 0.2 + 0.1 * chordIndex);
      },
    );
  }

  return {
    samples: applyGain(samples, SONG_PEAK / measurePeak(samples)),
    channels: 2,
    sampleRate: SAMPLE_RATE_HZ,
  };
}
