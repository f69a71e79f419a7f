#include "transcoder/decoding/SampleReader.h"

#include <algorithm>
#include <array>
#include <utility>

#include "common/JobError.h"
#include "transcoder/AudioFormat.h"
#include "transcoder/decoding/PcmSamples.h"

namespace giusto {

SampleReader::SampleReader(std::unique_ptr<AudioSource> source, std::optional<int> outputSampleRate)
    : source_(std::move(source)), nextBlock_(source_->readBlock()) {
  if (!nextBlock_) throw JobError(error_code::kUnsupportedFormat, "No audio frame decodes");
  channelCount_ = std::max(nextBlock_->ch_layout.nb_channels, source_->getMaxChannelCount());
  sourceSampleRate_ = nextBlock_->sample_rate;
  outputSampleRate_ = outputSampleRate.value_or(sourceSampleRate_);
}

std::span<const float> SampleReader::readSamples() {
  samples_.clear();
  while (samples_.empty() && nextBlock_) {
    convertBlock(*nextBlock_);
    nextBlock_ = source_->readBlock();
    if (!nextBlock_) appendResampled(nullptr, 0);
  }
  sanitizeSamples(samples_);
  return samples_;
}

void SampleReader::convertBlock(const AVFrame& block) {
  InputFormat format{block.format, block.sample_rate, createChannelMap(block.ch_layout)};
  if (format != inputFormat_) {
    if (resampler_) appendResampled(nullptr, 0);
    inputFormat_ = std::move(format);
    createResampler();
  }
  appendResampled(block.extended_data, block.nb_samples);
}

void SampleReader::createResampler() {
  const std::vector<int>& channelMap = inputFormat_.channelMap;
  AVChannelLayout inputLayout = getPcmChannelLayout(static_cast<int>(channelMap.size()));
  AVChannelLayout outputLayout = getPcmChannelLayout(channelCount_);
  SwrContext* context = nullptr;
  checkResult(
      swr_alloc_set_opts2(&context, &outputLayout, AV_SAMPLE_FMT_FLT, outputSampleRate_,
                          &inputLayout, static_cast<AVSampleFormat>(inputFormat_.sampleFormat),
                          inputFormat_.sampleRate, 0, nullptr),
      error_code::kUnexpectedError, "swr_alloc_set_opts2");
  resampler_.reset(context);
  // A channel map turns off swresample's single-pass conversion, so an identity map is not set.
  if (!std::is_sorted(channelMap.begin(), channelMap.end())) {
    swr_set_channel_mapping(context, channelMap.data());
  }
  // A player sends mono to both speakers at full level; swresample's default is 3 dB lower.
  if (inputLayout.nb_channels == 1 && channelCount_ == 2) {
    constexpr std::array<double, 2> kMonoToStereoMatrix = {1, 1};
    swr_set_matrix(context, kMonoToStereoMatrix.data(), /*stride=*/1);
  }
  checkResult(swr_init(context), error_code::kUnsupportedFormat, "swr_init");
}

void SampleReader::appendResampled(uint8_t** planes, int frameCount) {
  const int maxFrameCount = checkResult(swr_get_out_samples(resampler_.get(), frameCount),
                                        error_code::kUnsupportedFormat, "swr_get_out_samples");
  const size_t offset = samples_.size();
  samples_.resize(offset + static_cast<size_t>(maxFrameCount) * channelCount_);
  auto* output = reinterpret_cast<uint8_t*>(samples_.data() + offset);
  const int outputFrameCount =
      checkResult(swr_convert(resampler_.get(), &output, maxFrameCount,
                              const_cast<const uint8_t**>(planes), frameCount),
                  error_code::kUnexpectedError, "swr_convert");
  samples_.resize(offset + static_cast<size_t>(outputFrameCount) * channelCount_);
}

}  // namespace giusto
