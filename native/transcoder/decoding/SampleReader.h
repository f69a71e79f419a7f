#pragma once

#include <memory>
#include <optional>
#include <span>
#include <vector>

#include "transcoder/decoding/AudioSource.h"

namespace giusto {

// Converts a source to finite interleaved floats in the channel order of a PcmFile. The channel
// count is the source's largest; blocks of another format are remixed and resampled.
class SampleReader {
 public:
  // Without `outputSampleRate`, the first block's rate is kept.
  // Throws `unsupported_format` when nothing decodes.
  explicit SampleReader(std::unique_ptr<AudioSource> source,
                        std::optional<int> outputSampleRate = std::nullopt);

  int getChannelCount() const { return channelCount_; }
  int getSourceSampleRate() const { return sourceSampleRate_; }
  double getProgress() const { return source_->getProgress(); }

  // Empty at the end. Valid until the next call.
  std::span<const float> readSamples();

 private:
  struct InputFormat {
    int sampleFormat = AV_SAMPLE_FMT_NONE;
    int sampleRate = 0;
    std::vector<int> channelMap;

    bool operator==(const InputFormat&) const = default;
  };

  void convertBlock(const AVFrame& block);
  void createResampler();
  // Without `planes`, appends the samples that the resampler still holds.
  void appendResampled(uint8_t** planes, int frameCount);

  std::unique_ptr<AudioSource> source_;
  BlockPtr nextBlock_;
  int channelCount_ = 0;
  int sourceSampleRate_ = 0;
  int outputSampleRate_ = 0;
  // The resampler points into `inputFormat_.channelMap`.
  InputFormat inputFormat_;
  ResamplerPtr resampler_;
  std::vector<float> samples_;
};

}  // namespace giusto
