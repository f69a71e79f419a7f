import { readFileSync } from 'node:fs';
import { resolveProjectPath } from '../paths.mjs';

const AUDIO_API_SOURCES =
  'node_modules/react-native-audio-api/common/cpp/audioapi';

function readText(relativePath) {
  return readFileSync(resolveProjectPath(relativePath), 'utf8');
}

/** A notice for a licence whose standard text is in licenses/. */
export function createNotice(name, license, preamble) {
  return {
    name,
    license,
    text: `${preamble}\n\n${readText(`licenses/${license}.txt`)}`,
  };
}

/** The licence text that `pattern` captures in one of react-native-audio-api's source files. */
function extractNotice(name, license, relativePath, pattern) {
  const [, text] = pattern.exec(
    readText(`${AUDIO_API_SOURCES}/${relativePath}`),
  );
  return { name, license, text: text.replace(/^\/\/ ?/gm, '') };
}

function createFontNotice(name, fileName) {
  return { name, license: 'OFL-1.1', text: readText(`licenses/${fileName}`) };
}

/** Native code and fonts that ship in the app without an npm package of their own. */
export const NATIVE_NOTICES = [
  createNotice(
    'FFmpeg',
    'LGPL-2.1',
    'Copyright (c) the FFmpeg developers. Giusto links dynamically to libavcodec, libavformat, libavutil and libswresample from FFmpeg 8.0, under version 2.1 or later of the LGPL. The source code is at https://ffmpeg.org, and the libraries come from https://github.com/software-mansion-labs/rn-audio-libs.',
  ),
  createNotice(
    'Signalsmith Stretch',
    'MIT',
    'Copyright (c) 2022 Geraint Luff / Signalsmith Audio Ltd. Includes Signalsmith Linear, Copyright (c) 2025 Signalsmith Audio.',
  ),
  createNotice(
    'r8brain',
    'MIT',
    'Sample rate converter designed by Aleksey Vaneev of Voxengo. Copyright (c) 2013-2025 Aleksey Vaneev. Uses functions from the FFT package by Takuya Ooura, Copyright (C) 1996-2001 Takuya OOURA.',
  ),
  extractNotice(
    'PFFFT',
    'FFTPACK',
    'libs/pffft/pffft.c',
    /(Copyright \(c\) 2013.*?)PFFFT : a Pretty Fast FFT/s,
  ),
  extractNotice(
    'miniaudio',
    'MIT-0',
    'libs/miniaudio/miniaudio.h',
    /MIT No Attribution\s+=+\s+(Copyright.*?)\*\//s,
  ),
  createFontNotice('CMU Serif', 'CMUSerif-OFL.txt'),
  createFontNotice('Spectral', 'Spectral-OFL.txt'),
  createFontNotice('IBM Plex Mono', 'IBMPlexMono-OFL.txt'),
  createNotice(
    'Material Design Icons, AndroidX, Folly, fbjni, Kotlin, Oboe, OkHttp, OpenSSL, SoLoader',
    'Apache-2.0',
    'Copyright (c) Pictogrammers, the Android Open Source Project, Meta Platforms, Inc., JetBrains s.r.o., Square, Inc. and the OpenSSL Project Authors, each for their own work.',
  ),
  createNotice(
    'Skia, glog, double-conversion, parts of WebKit',
    'BSD-3-Clause',
    'Skia: Copyright 2011 Google Inc. glog: Copyright (c) 2008, Google Inc. double-conversion: Copyright 2006-2011, the V8 project authors. WebKit: Copyright (C) 2010, 2012 Google Inc., 2016 The Chromium Authors and 2020 Apple Inc. All rights reserved.',
  ),
  createNotice(
    'Hermes, Yoga, Fresco, fmt, fast_float',
    'MIT',
    'Hermes, Yoga and Fresco: Copyright (c) Meta Platforms, Inc. and affiliates. fmt: Copyright (c) 2012 - present, Victor Zverovich and {fmt} contributors. fast_float: Copyright (c) 2021 The fast_float authors.',
  ),
  extractNotice(
    'concurrentqueue',
    'BSD-2-Clause',
    'libs/concurrentqueue/concurrentqueue.h',
    /(Copyright \(c\).*?SUCH DAMAGE\.)/s,
  ),
  {
    name: 'SQLite',
    license: 'Public domain',
    text: 'The authors of SQLite have dedicated it to the public domain. See https://sqlite.org/copyright.html.',
  },
];
