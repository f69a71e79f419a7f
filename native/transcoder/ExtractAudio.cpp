#include <vector>

#include "io/OutputFile.h"
#include "transcoder/Transcoder.h"
#include "transcoder/container/FormatDetection.h"
#include "transcoder/decoding/DurationLimit.h"
#include "transcoder/decoding/SampleReader.h"
#include "transcoder/encoding/TrackCopy.h"

namespace giusto {
namespace {

constexpr size_t kCopyBufferByteCount = 256 * 1024;

void copyFile(const InputFile& input, OutputFile& output, JobControl& control) {
  std::vector<char> buffer(kCopyBufferByteCount);
  int64_t offset = 0;
  while (const size_t byteCount = input.readAt(offset, buffer.data(), buffer.size())) {
    control.waitIfPausedOrThrowIfCancelled();
    output.appendAndFlushPeriodically(buffer.data(), byteCount);
    offset += static_cast<int64_t>(byteCount);
    control.reportProgress(static_cast<double>(offset) / static_cast<double>(input.getByteCount()));
  }
}

// The reader's constructor throws when no frame decodes.
void checkDecodable(const InputFile& input, const AudioTrack& track, JobControl& control) {
  const SampleReader reader(openAudioSource(input, track, control));
}

}  // namespace

SourceKind extractAudio(const TranscodeRequest& request, JobControl& control) {
  const InputFile input(request.inputPath);
  const AudioTrack track = findAudioTrack(input, control);
  checkDecodable(input, track, control);
  checkTrackDuration(input, track, request.maxDurationMs, control);

  const auto* demuxedTrack = std::get_if<DemuxedTrack>(&track);
  const bool isVideo = demuxedTrack != nullptr && demuxedTrack->hasVideo;
  OutputFile output(request.outputPath);
  if (isVideo) {
    copyTrack(input, *demuxedTrack, output, control);
  } else {
    copyFile(input, output, control);
  }
  output.flushToStorage();
  output.commit();
  return isVideo ? SourceKind::kVideo : SourceKind::kAudio;
}

}  // namespace giusto
