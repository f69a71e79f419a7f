#pragma once

#include <cstdint>
#include <string>
#include <vector>

#include "common/JobControl.h"

// The operations of src/device/AudioTranscoder.ts. Each one throws JobError, after removing its
// output file.
namespace giusto {

struct TranscodeRequest {
  std::string inputPath;
  std::string outputPath;
  double maxDurationMs = 0;
};

enum class SourceKind { kAudio, kVideo };

struct DecodedAudio {
  int64_t frameCount = 0;
  int channelCount = 0;
  int sourceSampleRate = 0;
  std::vector<float> waveformPeaks;
};

struct EncodeRequest {
  std::string pcmPath;
  int channelCount = 0;
  int64_t frameCount = 0;
  float gain = 1;
  int bitrateKbps = 0;
  std::string outputPath;
};

SourceKind extractAudio(const TranscodeRequest& request, JobControl& control);

DecodedAudio decodeToPcm(const TranscodeRequest& request, JobControl& control);

// Returns the largest absolute sample that a decoder produces from the written file.
float encodeAac(const EncodeRequest& request, JobControl& control);

}  // namespace giusto
