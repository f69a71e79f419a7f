#include <algorithm>
#include <deque>
#include <future>
#include <thread>

#include "common/SamplePeak.h"
#include "io/OutputFile.h"
#include "transcoder/Transcoder.h"
#include "transcoder/decoding/PacketDecoder.h"
#include "transcoder/encoding/AacEncoder.h"
#include "transcoder/encoding/Mp4Writer.h"

namespace giusto {
namespace {

// 5.9 s. It is fixed, so that the output does not depend on the number of threads.
constexpr int64_t kPacketsPerSegment = 256;
constexpr unsigned kMaxThreadCount = 8;
constexpr int64_t kFramesPerPacket = AacEncoder::kFramesPerPacket;

// Encodes the next few segments on threads of their own, and returns them in order.
class SegmentQueue {
 public:
  SegmentQueue(const AacEncoder& encoder, JobControl& control)
      : encoder_(encoder), control_(control) {
    // One more than the cores, so that none idles while an earlier segment is awaited.
    const unsigned threadCount = std::min(std::thread::hardware_concurrency() + 1, kMaxThreadCount);
    for (unsigned index = 0; index < threadCount; ++index) startNextSegment();
  }

  bool isEmpty() const { return segments_.empty(); }

  std::vector<PacketPtr> takeSegment() {
    std::vector<PacketPtr> packets = segments_.front().get();
    segments_.pop_front();
    startNextSegment();
    return packets;
  }

 private:
  void startNextSegment() {
    const int64_t packetCount =
        std::min(kPacketsPerSegment, encoder_.getPacketCount() - nextPacket_);
    if (packetCount == 0) return;
    segments_.push_back(std::async(std::launch::async, &AacEncoder::encodePackets, &encoder_,
                                   nextPacket_, packetCount, std::ref(control_)));
    nextPacket_ += packetCount;
  }

  const AacEncoder& encoder_;
  JobControl& control_;
  int64_t nextPacket_ = 0;
  // Destroying a future joins its thread.
  std::deque<std::future<std::vector<PacketPtr>>> segments_;
};

float measureDecodedPeak(PacketDecoder& decoder, const AVPacket& packet) {
  decoder.sendPacket(packet);
  float peak = 0;
  while (const BlockPtr block = decoder.receiveBlock()) {
    for (int channel = 0; channel < block->ch_layout.nb_channels; ++channel) {
      const auto* plane = reinterpret_cast<const float*>(block->extended_data[channel]);
      peak = std::max(peak, measurePeak({plane, static_cast<size_t>(block->nb_samples)}));
    }
  }
  return peak;
}

}  // namespace

float encodeAac(const EncodeRequest& request, JobControl& control) {
  if (request.frameCount < 1) {
    throw JobError(error_code::kUnexpectedError,
                   "Cannot encode frameCount=" + std::to_string(request.frameCount));
  }
  const PcmFileReader source(request.pcmPath, request.channelCount, request.frameCount);
  const AacEncoder encoder(source, request.gain, request.bitrateKbps);
  const CodecParametersPtr parameters = encoder.createCodecParameters();
  const auto decoder = createPacketDecoder(*parameters);
  if (!decoder) throw JobError(error_code::kUnexpectedError, "Cannot open the AAC decoder");

  OutputFile output(request.outputPath);
  Mp4Writer writer(output, *parameters, kFramesPerPacket, encoder.getPacketCount());
  float decodedPeak = 0;
  int64_t firstFrame = -kFramesPerPacket;
  for (SegmentQueue segments(encoder, control); !segments.isEmpty();) {
    for (const PacketPtr& packet : segments.takeSegment()) {
      control.waitIfPausedOrThrowIfCancelled();
      const float packetPeak = measureDecodedPeak(*decoder, *packet);
      const bool isPriming = firstFrame < 0;
      if (!isPriming) decodedPeak = std::max(decodedPeak, packetPeak);
      writer.writePacket(*packet, std::min(kFramesPerPacket, request.frameCount - firstFrame));
      firstFrame = std::min(firstFrame + kFramesPerPacket, request.frameCount);
    }
    control.reportProgress(static_cast<double>(firstFrame) /
                           static_cast<double>(request.frameCount));
  }
  writer.writeIndex();
  output.flushToStorage();
  output.commit();
  return decodedPeak;
}

}  // namespace giusto
