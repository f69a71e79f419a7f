#pragma once

#include <memory>
#include <optional>

#include "common/JobControl.h"
#include "io/InputFile.h"
#include "transcoder/container/AudioTrack.h"
#include "transcoder/ffmpeg/FfmpegHandles.h"

namespace giusto {

inline constexpr int kFramesPerBlock = 4096;

// Decodes one track from its start. Both reading methods honour pause and cancel.
class AudioSource {
 public:
  virtual ~AudioSource() = default;

  // Null at the end. Blocks are in the decoder's own format, which can change between them.
  virtual BlockPtr readBlock() = 0;

  // The channel count of later blocks, where it can exceed that of the first. Otherwise 0.
  virtual int getMaxChannelCount() const { return 0; }

  // The fraction of the input that has been read.
  virtual double getProgress() const = 0;

  // Estimates without decoding the track, and may stop counting beyond `cutoffMs`. A result
  // beyond it is backed by data in the file, never by a header alone. Empty when only decoding
  // can tell. The source cannot be read afterwards.
  virtual std::optional<double> estimateDurationMs(double cutoffMs) = 0;
};

// `file` and `control` must outlive the source.
std::unique_ptr<AudioSource> openAudioSource(const InputFile& file, const AudioTrack& track,
                                             JobControl& control);

inline double convertFramesToMs(double frameCount, int sampleRate) {
  return frameCount * 1000 / sampleRate;
}

}  // namespace giusto
