#include "transcoder/container/FormatDetection.h"

#include <algorithm>
#include <initializer_list>
#include <string>
#include <string_view>

#include "transcoder/container/AiffFile.h"
#include "transcoder/container/HeaderBytes.h"
#include "transcoder/container/Mp4File.h"
#include "transcoder/container/MpegStream.h"
#include "transcoder/container/WaveFile.h"

namespace giusto {
namespace {

constexpr size_t kMaxTagPaddingByteCount = 64 * 1024;

// A tag that claims to be longer than the file is left in place, as junk.
int64_t skipId3Tags(const InputFile& file, JobControl& control) {
  int64_t offset = 0;
  while (true) {
    control.waitIfPausedOrThrowIfCancelled();
    const int64_t tagByteCount =
        parseId3TagByteCount(readHeaderBytes(file, offset, kId3HeaderByteCount));
    if (tagByteCount == 0 || offset + tagByteCount > file.getByteCount()) return offset;
    offset += tagByteCount;
  }
}

// Some taggers pad a tag with zeros that its size does not count.
int64_t skipZeroBytes(const InputFile& file, int64_t offset) {
  const size_t index =
      readHeaderBytes(file, offset, kMaxTagPaddingByteCount).find_first_not_of('\0');
  return index == std::string::npos ? offset : offset + static_cast<int64_t>(index);
}

bool hasSignature(const InputFile& file, int64_t offset,
                  std::initializer_list<std::string_view> signatures) {
  return std::count(signatures.begin(), signatures.end(), readHeaderBytes(file, offset, 4)) > 0;
}

}  // namespace

AudioTrack findAudioTrack(const InputFile& file, JobControl& control) {
  const int64_t tagEnd = skipId3Tags(file, control);
  if (hasSignature(file, tagEnd + 4, {"ftyp", "moov", "mdat", "wide", "free", "skip", "pnot"})) {
    return findMp4Track(file, {tagEnd, file.getByteCount()}, control);
  }

  const ByteRange range{skipZeroBytes(file, tagEnd), file.getByteCount()};
  if (hasSignature(file, range.begin, {"fLaC"})) return FlacTrack{range};
  if (hasSignature(file, range.begin, {"RIFF", "RIFX", "RF64", "BW64"})) {
    return findWaveTrack(file, range.begin, control);
  }
  if (hasSignature(file, range.begin, {"FORM"})) return findAiffTrack(file, range.begin);
  return findMpegTrack(file, range, control);
}

}  // namespace giusto
