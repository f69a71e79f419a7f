#pragma once

#include <cstdint>
#include <optional>
#include <variant>
#include <vector>

namespace giusto {

struct ByteRange {
  int64_t begin = 0;
  int64_t end = 0;

  int64_t getByteCount() const { return end - begin; }
};

enum class SampleType { kSigned, kUnsigned, kFloat, kMuLaw, kALaw };

struct PcmEncoding {
  SampleType sampleType = SampleType::kSigned;
  int bytesPerSample = 0;
  bool isBigEndian = false;
};

// Uncompressed samples of a WAV or AIFF file.
struct PcmTrack {
  ByteRange samples;
  PcmEncoding encoding;
  int channelCount = 0;
  int sampleRate = 0;
  // Speaker positions, with the bits of WAVE_FORMAT_EXTENSIBLE. 0 when the file names none.
  uint64_t channelMask = 0;
};

// A WAV file with Microsoft or IMA ADPCM, from its RIFF header on.
struct AdpcmTrack {
  ByteRange file;
};

// A FLAC file, from its `fLaC` marker on.
struct FlacTrack {
  ByteRange file;
};

// A stream that FFmpeg demuxes from the concatenation of `ranges`.
struct DemuxedTrack {
  const char* demuxerName = nullptr;
  std::vector<ByteRange> ranges{};
  int streamIndex = 0;
  bool hasVideo = false;
  // Set when the frames have been counted already.
  std::optional<double> durationMs{};
  // The largest that the frame headers name, or 0.
  int maxChannelCount = 0;
};

// Where the audio of a file is, and which decoder reads it.
using AudioTrack = std::variant<PcmTrack, AdpcmTrack, FlacTrack, DemuxedTrack>;

}  // namespace giusto
