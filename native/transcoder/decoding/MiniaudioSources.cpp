#include "transcoder/decoding/MiniaudioSources.h"

#include <climits>

#include "common/JobError.h"
#include "transcoder/AudioFormat.h"
#include "transcoder/container/RangeReader.h"
#include "transcoder/decoding/Miniaudio.h"

namespace giusto {
namespace {

// miniaudio reports damage and the end of the file alike. At the end, a call returns at once.
constexpr int kMaxConsecutiveFlacFailureCount = 1000;

size_t readStream(void* opaque, void* destination, size_t byteCount) {
  return static_cast<RangeReader*>(opaque)->readBytes(destination, byteCount);
}

template <auto kStartOrigin>
ma_bool32 seekStream(void* opaque, int offset, decltype(kStartOrigin) origin) {
  auto& reader = *static_cast<RangeReader*>(opaque);
  const int64_t position = (origin == kStartOrigin ? 0 : reader.getPosition()) + offset;
  return position <= reader.getByteCount() && reader.seekTo(position);
}

// The two decoders are used directly: ma_decoder would reorder channels to the platform's layout.
class MiniaudioSource : public AudioSource {
 public:
  MiniaudioSource(const InputFile& file, ByteRange range, JobControl& control)
      : reader_(file, {range}, control) {}

  BlockPtr readBlock() override {
    BlockPtr block = createBlock(AV_SAMPLE_FMT_FLT, layout_, sampleRate_, kFramesPerBlock);
    block->nb_samples = static_cast<int>(decodeFrames(reinterpret_cast<float*>(block->data[0])));
    reader_.rethrowFailure();
    return block->nb_samples > 0 ? std::move(block) : nullptr;
  }

  double getProgress() const override { return reader_.getProgress(); }

 protected:
  // Decodes up to kFramesPerBlock interleaved frames and returns their count.
  virtual ma_uint64 decodeFrames(float* samples) = 0;

  void checkOpened(bool isOpened) const {
    reader_.rethrowFailure();
    if (!isOpened) throw JobError(error_code::kUnsupportedFormat, "miniaudio rejected the header");
  }

  void setFormat(int channelCount, int sampleRate) {
    checkSupportedFormat(channelCount, sampleRate);
    layout_ = getPcmChannelLayout(channelCount);
    sampleRate_ = sampleRate;
  }

  RangeReader reader_;
  AVChannelLayout layout_{};
  int sampleRate_ = 0;
};

class FlacSource : public MiniaudioSource {
 public:
  FlacSource(const InputFile& file, ByteRange range, JobControl& control)
      : MiniaudioSource(file, range, control),
        decoder_(ma_dr_flac_open(readStream, seekStream<ma_dr_flac_seek_origin_start>, &reader_,
                                 nullptr),
                 ma_dr_flac_close) {
    checkOpened(decoder_ != nullptr);
    setFormat(decoder_->channels, static_cast<int>(decoder_->sampleRate));
  }

  std::optional<double> estimateDurationMs(double cutoffMs) override {
    const double declaredMs =
        convertFramesToMs(static_cast<double>(decoder_->totalPCMFrameCount), sampleRate_);
    // A streaming encoder declares 0.
    if (declaredMs > 0 && declaredMs <= cutoffMs) return declaredMs;
    // A seek cannot confirm a long duration: miniaudio's binary search has undefined behaviour when
    // the header is wrong.
    const double minDurationMs = getMinDurationMs();
    if (minDurationMs > cutoffMs) return minDurationMs;
    return std::nullopt;
  }

 private:
  // The duration of the file's bytes as uncompressed samples, which an encoder falls back to.
  double getMinDurationMs() const {
    const double byteCount = static_cast<double>(reader_.getByteCount()) -
                             static_cast<double>(decoder_->firstFLACFramePosInBytes);
    const int bitsPerFrame = decoder_->bitsPerSample * decoder_->channels;
    return convertFramesToMs(byteCount * CHAR_BIT / bitsPerFrame, sampleRate_);
  }

  // miniaudio stops at a damaged FLAC frame, and searches for the next one in the following call.
  ma_uint64 decodeFrames(float* samples) override {
    for (int attempt = 0; attempt < kMaxConsecutiveFlacFailureCount; ++attempt) {
      const ma_uint64 frameCount =
          ma_dr_flac_read_pcm_frames_f32(decoder_.get(), kFramesPerBlock, samples);
      if (frameCount > 0) return frameCount;
    }
    return 0;
  }

  std::unique_ptr<ma_dr_flac, decltype(&ma_dr_flac_close)> decoder_;
};

class AdpcmSource : public MiniaudioSource {
 public:
  // Opened without metadata, the decoder allocates nothing and needs no ma_dr_wav_uninit.
  AdpcmSource(const InputFile& file, ByteRange range, JobControl& control)
      : MiniaudioSource(file, range, control) {
    checkOpened(ma_dr_wav_init(&decoder_, readStream, seekStream<ma_dr_wav_seek_origin_start>,
                               &reader_, nullptr));
    setFormat(decoder_.channels, static_cast<int>(decoder_.sampleRate));
  }

  std::optional<double> estimateDurationMs(double) override {
    constexpr double kSamplesPerByte = 2;
    const auto byteCount = static_cast<double>(reader_.getByteCount() - reader_.getPosition());
    return convertFramesToMs(byteCount * kSamplesPerByte / decoder_.channels, sampleRate_);
  }

 private:
  ma_uint64 decodeFrames(float* samples) override {
    return ma_dr_wav_read_pcm_frames_f32(&decoder_, kFramesPerBlock, samples);
  }

  ma_dr_wav decoder_{};
};

}  // namespace

std::unique_ptr<AudioSource> openSource(const InputFile& file, const FlacTrack& track,
                                        JobControl& control) {
  return std::make_unique<FlacSource>(file, track.file, control);
}

std::unique_ptr<AudioSource> openSource(const InputFile& file, const AdpcmTrack& track,
                                        JobControl& control) {
  return std::make_unique<AdpcmSource>(file, track.file, control);
}

}  // namespace giusto
