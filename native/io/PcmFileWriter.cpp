#include "io/PcmFileWriter.h"

namespace giusto {
namespace {

constexpr size_t kFlushThresholdSamples = 64 * 1024;

}  // namespace

PcmFileWriter::PcmFileWriter(const std::string& path, int channelCount)
    : file_(path), channelCount_(channelCount) {}

void PcmFileWriter::writeFrames(const float* interleavedSamples, int64_t frameCount) {
  buffer_.insert(buffer_.end(), interleavedSamples,
                 interleavedSamples + frameCount * channelCount_);
  frameCount_ += frameCount;
  if (buffer_.size() >= kFlushThresholdSamples) flushBuffer();
}

void PcmFileWriter::commit() {
  flushBuffer();
  file_.commit();
}

void PcmFileWriter::flushBuffer() {
  file_.append(buffer_.data(), buffer_.size() * sizeof(float));
  buffer_.clear();
}

}  // namespace giusto
