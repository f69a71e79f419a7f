#include "transcoder/encoding/TrackCopy.h"

#include <cstdint>
#include <string>

#include "transcoder/decoding/DemuxedSource.h"
#include "transcoder/decoding/PcmSamples.h"
#include "transcoder/decoding/SampleReader.h"
#include "transcoder/encoding/Mp4Writer.h"

namespace giusto {
namespace {

constexpr uint32_t kWaveFloatFormatTag = 3;
constexpr uint32_t kWaveFormatByteCount = 16;
// By convention, a chunk of this size extends to the end of the file.
constexpr uint32_t kWaveUnknownByteCount = 0xFFFFFFFF;

std::string formatLittleEndian(uint32_t value, int byteCount) {
  std::string bytes;
  for (int index = 0; index < byteCount; ++index) bytes += static_cast<char>(value >> 8 * index);
  return bytes;
}

std::string createFloatWaveHeader(uint32_t channelCount, uint32_t sampleRate) {
  const uint32_t bytesPerFrame = channelCount * sizeof(float);
  return "RIFF" + formatLittleEndian(kWaveUnknownByteCount, 4) + "WAVE" +  //
         "fmt " + formatLittleEndian(kWaveFormatByteCount, 4) +
         formatLittleEndian(kWaveFloatFormatTag, 2) + formatLittleEndian(channelCount, 2) +
         formatLittleEndian(sampleRate, 4) + formatLittleEndian(sampleRate * bytesPerFrame, 4) +
         formatLittleEndian(bytesPerFrame, 2) + formatLittleEndian(sizeof(float) * 8, 2) +  //
         "data" + formatLittleEndian(kWaveUnknownByteCount, 4);
}

void writeFloatWave(SampleReader reader, OutputFile& output, JobControl& control) {
  const std::string header =
      createFloatWaveHeader(reader.getChannelCount(), reader.getSourceSampleRate());
  output.append(header.data(), header.size());
  for (auto samples = reader.readSamples(); !samples.empty(); samples = reader.readSamples()) {
    output.appendAndFlushPeriodically(samples.data(), samples.size_bytes());
    control.reportProgress(reader.getProgress());
  }
}

CodecParametersPtr createOutputParameters(const AVStream& stream, const AVFrame& firstBlock) {
  CodecParametersPtr parameters = copyCodecParameters(*stream.codecpar);
  parameters->sample_rate = firstBlock.sample_rate;
  parameters->frame_size = firstBlock.nb_samples;
  return parameters;
}

// Timestamps are rewritten, because those of an edited video can jump in either direction.
void remuxPackets(Demuxer& demuxer, const AVFrame& firstBlock, OutputFile& output,
                  JobControl& control) {
  PacketPtr packet = demuxer.readPacket();
  Mp4Writer writer(output, *createOutputParameters(demuxer.getSelectedStream(), firstBlock),
                   getPacketTrim(*packet).leadingFrameCount, std::nullopt);
  bool hasEditStarted = false;
  for (; packet; packet = demuxer.readPacket()) {
    const bool isOutsideEdit = (packet->flags & AV_PKT_FLAG_DISCARD) != 0;
    const bool isCutShort = (packet->flags & AV_PKT_FLAG_CORRUPT) != 0;
    hasEditStarted = hasEditStarted || !isOutsideEdit;
    // The packets before the edit stay: they prime the decoder.
    if (isCutShort || (isOutsideEdit && hasEditStarted)) continue;
    writer.writePacket(*packet, firstBlock.nb_samples);
    control.reportProgress(demuxer.getProgress());
  }
  writer.writeIndex();
}

}  // namespace

void copyTrack(const InputFile& input, const DemuxedTrack& track, OutputFile& output,
               JobControl& control) {
  Demuxer demuxer(input, track, control);
  if (findPcmEncoding(demuxer.getSelectedStream().codecpar->codec_id)) {
    writeFloatWave(SampleReader(openSource(input, track, control)), output, control);
    return;
  }
  const BlockPtr firstBlock = decodeFirstPacket(input, track, control);
  if (!firstBlock) throw JobError(error_code::kUnsupportedFormat, "No audio packet decodes");
  remuxPackets(demuxer, *firstBlock, output, control);
}

}  // namespace giusto
