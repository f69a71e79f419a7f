// Usage: fuzz_transcoder FIXTURE SCRATCH_DIRECTORY CASE_COUNT
// Imports the fixture and then seeded mutations of it, and prints each result code. After a
// failure, SCRATCH_DIRECTORY/input is the file that caused it.
#include <unistd.h>

#include <algorithm>
#include <filesystem>
#include <fstream>
#include <iostream>
#include <iterator>
#include <random>
#include <string>

#include "common/JobError.h"
#include "transcoder/Transcoder.h"
#include "transcoder/ffmpeg/FfmpegHandles.h"

namespace giusto {
namespace {

namespace fs = std::filesystem;

constexpr unsigned kTimeoutSeconds = 60;
constexpr double kMaxDurationMs = 20000;
// Headers are at the start of a file, and an MP4 index can be at its end.
constexpr size_t kHeaderByteCounts[] = {64, 1500};
constexpr size_t kMaxChangedByteCount = 8;
constexpr int64_t kMaxEncodedFrameCount = 4096;

class UninterruptedControl : public JobControl {
  void waitIfPausedOrThrowIfCancelled() override {}
  void reportProgress(double) override {}
};

size_t pickOffset(size_t byteCount, std::mt19937& random) {
  const size_t headerByteCount = kHeaderByteCounts[random() % std::size(kHeaderByteCounts)];
  const size_t headerOffset = random() % std::min(headerByteCount, byteCount);
  const size_t offsets[] = {headerOffset, headerOffset, byteCount - 1 - headerOffset,
                            random() % byteCount};
  return offsets[random() % std::size(offsets)];
}

// One case in four is a truncation. The others change bytes, often to an extreme value.
std::string mutateBytes(std::string bytes, std::mt19937& random) {
  if (bytes.empty()) return bytes;
  if (random() % 4 == 0) return bytes.substr(0, pickOffset(bytes.size(), random));
  for (size_t remaining = 1 + random() % kMaxChangedByteCount; remaining > 0; --remaining) {
    const char values[] = {'\x00', '\xFF', static_cast<char>(random()),
                           static_cast<char>(random())};
    const char value = values[random() % std::size(values)];
    bytes[pickOffset(bytes.size(), random)] = value;
  }
  return bytes;
}

// Returns the result code, and throws when that code or a leftover file shows a defect.
std::string importAndExport(const fs::path& inputPath, const fs::path& directory) {
  UninterruptedControl control;
  fs::path outputPath = directory / "stored";
  try {
    extractAudio({inputPath, outputPath, kMaxDurationMs}, control);
    outputPath = directory / "pcm";
    const DecodedAudio audio =
        decodeToPcm({directory / "stored", outputPath, kMaxDurationMs}, control);
    outputPath = directory / "export";
    encodeAac({directory / "pcm", audio.channelCount,
               std::min(audio.frameCount, kMaxEncodedFrameCount), 1, 128, outputPath},
              control);
    return "ok";
  } catch (const JobError& error) {
    const std::string code = error.getCode();
    if (code == error_code::kUnexpectedError) throw;
    if (fs::exists(outputPath)) throw std::runtime_error(outputPath.string() + " was left behind");
    return code;
  }
}

void fuzzFixture(const fs::path& fixturePath, const fs::path& scratchDirectory, int caseCount) {
  std::ifstream fixture(fixturePath, std::ios::binary);
  const std::string original(std::istreambuf_iterator<char>(fixture), {});
  const std::string name = fixturePath.filename();
  std::seed_seq seed(name.begin(), name.end());
  std::mt19937 random(seed);

  const fs::path inputPath = scratchDirectory / "input";
  const fs::path outputDirectory = scratchDirectory / "output";
  for (int index = 0; index < caseCount; ++index) {
    // SIGALRM ends a case that hangs.
    alarm(kTimeoutSeconds);
    std::ofstream(inputPath, std::ios::binary)
        << (index == 0 ? original : mutateBytes(original, random));
    fs::create_directory(outputDirectory);
    std::cout << importAndExport(inputPath, outputDirectory) << '\n';
    fs::remove_all(outputDirectory);
  }
}

}  // namespace
}  // namespace giusto

int main(int argumentCount, char** arguments) {
  if (argumentCount != 4) return 2;
  giusto::disableFfmpegLog();
  giusto::fuzzFixture(arguments[1], arguments[2], std::stoi(arguments[3]));
}
