#include "transcoder/container/MpegStream.h"

#include <algorithm>
#include <optional>
#include <string>
#include <string_view>

#include "common/JobError.h"
#include "transcoder/container/HeaderBytes.h"
#include "transcoder/container/MpegFrameHeader.h"

namespace giusto {
namespace {

constexpr int64_t kWindowByteCount = 64 * 1024;
// Fewer consecutive frames than this occur by chance in junk.
constexpr int64_t kMinRunFrameCount = 3;
// AVI and Matroska hold short runs of frames too. A stream after junk needs one run this long.
constexpr int64_t kMinIdentifyingRunFrameCount = 24;
// A shorter change of the channel count is a damaged header, or a tag in the form of a frame.
constexpr int kMinChannelLayoutFrameCount = 8;
constexpr int64_t kMaxLeadingJunkByteCount = 4 * 1024 * 1024;

// Consecutive frames of one codec and sample rate.
struct FrameRun {
  ByteRange range;
  int64_t frameCount = 0;
  double durationMs = 0;
  // The largest that lasts for kMinChannelLayoutFrameCount frames.
  int maxChannelCount = 0;
  bool isAdts = false;
};

class FrameScanner {
 public:
  FrameScanner(const InputFile& file, int64_t endOffset, JobControl& control)
      : file_(file), endOffset_(endOffset), control_(control) {}

  FrameRun readRun(int64_t offset) {
    FrameRun run{.range = {offset, offset}};
    const auto first = parseMpegFrameHeader(peekBytes(offset));
    int channelCount = 0;
    int layoutFrameCount = 0;
    for (auto header = first; header; header = parseMpegFrameHeader(peekBytes(run.range.end))) {
      if (header->codec != first->codec || header->sampleRate != first->sampleRate) break;
      if (run.range.end + header->byteCount > endOffset_) break;
      run.range.end += header->byteCount;
      run.frameCount += 1;
      run.durationMs += 1000.0 * header->sampleCount / header->sampleRate;
      run.isAdts = header->codec == MpegCodec::kAdts;
      layoutFrameCount = header->channelCount == channelCount ? layoutFrameCount + 1 : 1;
      channelCount = header->channelCount;
      if (layoutFrameCount >= kMinChannelLayoutFrameCount) {
        run.maxChannelCount = std::max(run.maxChannelCount, channelCount);
      }
    }
    return run;
  }

  // Skips a whole ID3 tag, whose cover picture could contain frame headers, or else one byte.
  int64_t skipJunk(int64_t offset) {
    const int64_t tagEnd = offset + parseId3TagByteCount(peekBytes(offset));
    return tagEnd > offset && tagEnd <= endOffset_ ? tagEnd : offset + 1;
  }

 private:
  // At least the length of an ID3 header, the longest that is parsed, unless the range ends.
  std::string_view peekBytes(int64_t offset) {
    const int64_t requiredEnd = std::min<int64_t>(offset + kId3HeaderByteCount, endOffset_);
    if (offset < windowOffset_ || requiredEnd > windowOffset_ + std::ssize(window_)) {
      control_.waitIfPausedOrThrowIfCancelled();
      windowOffset_ = offset;
      window_ = readHeaderBytes(file_, offset, std::min(kWindowByteCount, endOffset_ - offset));
    }
    return std::string_view(window_).substr(offset - windowOffset_);
  }

  const InputFile& file_;
  int64_t endOffset_;
  JobControl& control_;
  std::string window_;
  int64_t windowOffset_ = 0;
};

}  // namespace

DemuxedTrack findMpegTrack(const InputFile& file, ByteRange range, JobControl& control) {
  FrameScanner scanner(file, range.end, control);
  std::vector<FrameRun> runs;
  std::optional<FrameRun> identifyingRun;
  int64_t offset = range.begin;
  while (offset < range.end &&
         (identifyingRun || offset - range.begin < kMaxLeadingJunkByteCount)) {
    const FrameRun run = scanner.readRun(offset);
    const bool isAtStart = offset == range.begin;
    const bool isWholeRange = isAtStart && run.range.end == range.end;
    if (run.frameCount < kMinRunFrameCount && !isWholeRange) {
      offset = scanner.skipJunk(offset);
      continue;
    }
    if (!identifyingRun && (isAtStart || run.frameCount >= kMinIdentifyingRunFrameCount)) {
      identifyingRun = run;
    }
    runs.push_back(run);
    offset = run.range.end;
  }
  if (!identifyingRun) {
    throw JobError(error_code::kUnsupportedFormat, "No supported format in " + file.getPath());
  }

  DemuxedTrack track{.demuxerName = identifyingRun->isAdts ? "aac" : "mp3", .durationMs = 0};
  for (const FrameRun& run : runs) {
    if (run.isAdts != identifyingRun->isAdts) continue;
    track.ranges.push_back(run.range);
    *track.durationMs += run.durationMs;
    track.maxChannelCount = std::max(track.maxChannelCount, run.maxChannelCount);
  }
  return track;
}

}  // namespace giusto
