import type { ArticleSection } from '../../components/Article';
import type { GuideId } from '../../core/guide';
import { exportScene } from './scenes/exportScene';
import { keyScene } from './scenes/keyScene';
import { loopScene } from './scenes/loopScene';
import { speedMapScene } from './scenes/speedMapScene';
import { tempoScene } from './scenes/tempoScene';
import type { Scene } from './scenes/timeline';

export interface Guide {
  title: string;
  summary: string;
  scene: Scene;
  sections: ArticleSection[];
}

export const GUIDES: Record<GuideId, Guide> = {
  tempo: {
    title: 'Tempo',
    summary: 'Make a track end exactly on time.',
    scene: tempoScene,
    sections: [
      {
        heading: 'Fit a time limit',
        text: 'Tap the large time and type the minutes and seconds you need. Giusto speeds the track up or slows it down to match. Nothing is cut, and the key stays the same.',
      },
      {
        heading: 'Slow down to practise',
        text: 'Tap −5% until you can keep up, then work back to 100%. You can also type a tempo. The time and the percentage always follow each other.',
      },
      {
        heading: 'How far you can go',
        text: 'From half speed to double speed. Small changes sound the most natural. Tap Original at any time to compare with the recording.',
      },
    ],
  },
  key: {
    title: 'Key',
    summary: 'Move a song into your range.',
    scene: keyScene,
    sections: [
      {
        heading: 'Find your key by ear',
        text: 'Play the highest part of the song and sing along. If you strain, tap −1 and try again. If the low notes disappear, tap +1. Most singers need no more than three steps.',
      },
      {
        heading: 'Or choose it by name',
        text: 'Giusto estimates the song’s key. Tap it to pick the key you want, or to correct the estimate.',
      },
      {
        heading: 'Match an instrument',
        text: 'The fine steps move a tenth of a semitone, which is 10 cents. You can type a percentage instead. The length of the track never changes.',
      },
      {
        heading: 'Keep a voice natural',
        text: 'A large shift can make a recorded singer sound tiny or huge. Natural voice keeps their character. Leave it off for tracks without singing.',
      },
    ],
  },
  loop: {
    title: 'Loop',
    summary: 'Repeat the hard part until it is easy.',
    scene: loopScene,
    sections: [
      {
        heading: 'Mark the passage',
        text: 'Tap Loop, beside Play, and drag the two repeat signs. Pinch the waveform, or tap the magnifier, to get closer. A loop can be as short as half a second.',
      },
      {
        heading: 'Put it on the beat',
        text: 'Choose Start or End, then nudge it by a tenth of a second. Set here moves it to the playhead, even while the music plays.',
      },
      {
        heading: 'It stays with the music',
        text: 'Change the tempo or the key and the loop keeps its passage. It is only for listening: an export always has the whole track.',
      },
    ],
  },
  speedMap: {
    title: 'Speed Map',
    summary: 'Change the tempo as the track plays.',
    scene: speedMapScene,
    sections: [
      {
        heading: 'Draw the tempo',
        text: 'Speed Map is part of Pro, in the Advanced tab. Tap to add a point, drag it up for faster or down for slower, and press and hold to delete it.',
      },
      {
        heading: 'Ramps and holds',
        text: 'Linear glides from one point to the next. Hold keeps the speed steady and changes it at once when the next point arrives.',
      },
      {
        heading: 'Still land on time',
        text: 'Fit to target raises or lowers the whole line until the track is as long as you need. To go back, choose Use a steady tempo in the Tempo tab. Your points are kept.',
      },
    ],
  },
  export: {
    title: 'Export',
    summary: 'Save a file that plays anywhere.',
    scene: exportScene,
    sections: [
      {
        heading: 'Make the file',
        text: 'Export makes an .m4a file with your tempo and key. Share it to a message or another app, or save it to Files. Your original recording is never changed.',
      },
      {
        heading: 'Choose a bitrate',
        text: '192 kbps suits almost everything. Use 256 for a big sound system and 128 for the smallest file.',
      },
      {
        heading: 'Even out the volume',
        text: 'Turn on Normalize, in the Advanced tab, to make a quiet track as loud as it can be without distortion.',
      },
      {
        heading: 'Send it again',
        text: 'Earlier exports stay in the Export sheet until you delete the project, so you can share one again without waiting.',
      },
    ],
  },
};
