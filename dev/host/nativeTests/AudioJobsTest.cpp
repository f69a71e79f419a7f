#include <doctest/doctest.h>

#include <cmath>
#include <fstream>
#include <thread>

#include "JobHarness.h"
#include "renderer/FileRenderer.h"
#include "renderer/StreamRenderer.h"
#include "transcoder/Transcoder.h"
#include "transcoder/ffmpeg/FfmpegHandles.h"

namespace giusto {
namespace {

constexpr double kJobId = 1;
constexpr int kChannelCount = 2;
constexpr int64_t kSampleRateHz = 44100;
// Long enough for the encoder to use several threads.
constexpr int64_t kFrameCount = 20 * kSampleRateHz;
constexpr int64_t kResultFrameCount = 3 * kSampleRateHz;
constexpr double kMaxDurationMs = 60000;
constexpr double kPitchRatio = 1.12;

// Starts the jobs of the transcoder and the renderer on a generated track.
class AudioJobHarness : public JobHarness {
 public:
  AudioJobHarness() {
    disableFfmpegLog();
    std::vector<float> samples(kFrameCount * kChannelCount);
    for (size_t index = 0; index < samples.size(); ++index) {
      samples[index] = static_cast<float>(0.5 * std::sin(0.03 * static_cast<double>(index)));
    }
    std::ofstream(pcmPath_, std::ios::binary)
        .write(reinterpret_cast<const char*>(samples.data()),
               static_cast<std::streamsize>(samples.size() * sizeof(float)));
  }

  // Repeats the calling test for each kind of job. Returns at the job's first progress report.
  const JobObservation& startEachJobKind() {
    const JobObservation* job = nullptr;
    SUBCASE("render") {
      job = &startOperation(
          [this](JobControl& control) { renderPcmFile(createRenderInput(), outputPath, control); });
    }
    SUBCASE("encode") { job = &startEncoding(outputPath); }
    SUBCASE("extract") {
      job = &startOperation([request = createTranscodeRequest()](JobControl& control) {
        extractAudio(request, control);
      });
    }
    SUBCASE("decode") {
      job = &startOperation([request = createTranscodeRequest()](JobControl& control) {
        decodeToPcm(request, control);
      });
    }
    runNextTask();
    REQUIRE(job->fractions.size() == 1);
    return *job;
  }

  RenderInput createRenderInput() const {
    const StretchPass pass{.leadingResampleRatio = kPitchRatio,
                           .inputFrames = {0, kResultFrameCount},
                           .outputFrames = {0, kResultFrameCount * kPitchRatio}};
    return {pcmPath_, kChannelCount, kFrameCount, {{pass}, kResultFrameCount}};
  }

  const std::string outputPath = getPath("output");

 private:
  const JobObservation& startOperation(std::function<void(JobControl&)> operation) {
    return startJob({kJobId, outputPath, [operation](JobControl& control) {
                       operation(control);
                       return JobResult();
                     }});
  }

  const JobObservation& startEncoding(const std::string& m4aPath) {
    const EncodeRequest request{pcmPath_, kChannelCount, kFrameCount, 1, 128, m4aPath};
    return startOperation([request](JobControl& control) { encodeAac(request, control); });
  }

  TranscodeRequest createTranscodeRequest() {
    const std::string m4aPath = getPath("source.m4a");
    REQUIRE(waitForResultCode(startEncoding(m4aPath)) == "ok");
    return {m4aPath, outputPath, kMaxDurationMs};
  }

  const std::string pcmPath_ = getPath("source.pcm");
};

TEST_CASE_FIXTURE(AudioJobHarness, "a cancelled job leaves no file") {
  const auto& job = startEachJobKind();

  runner->cancelJob(kJobId);

  CHECK(waitForResultCode(job) == "cancelled");
  CHECK_FALSE(std::filesystem::exists(outputPath));
}

TEST_CASE_FIXTURE(AudioJobHarness, "a paused job finishes after it resumes") {
  const auto& job = startEachJobKind();

  runner->setJobPaused(kJobId, true);
  std::this_thread::sleep_for(kPauseDuration);
  runner->setJobPaused(kJobId, false);

  CHECK(waitForResultCode(job) == "ok");
  CHECK(std::filesystem::file_size(outputPath) > 0);
}

TEST_CASE_FIXTURE(AudioJobHarness, "destroying the runner cancels a running job") {
  const auto& job = startEachJobKind();

  runner.reset();

  CHECK(waitForResultCode(job) == "cancelled");
  CHECK_FALSE(std::filesystem::exists(outputPath));
}

TEST_CASE_FIXTURE(AudioJobHarness, "destroying the runner on another thread cancels a paused job") {
  const auto& job = startEachJobKind();
  runner->setJobPaused(kJobId, true);
  std::this_thread::sleep_for(kPauseDuration);

  std::thread([this] { runner.reset(); }).join();

  CHECK(waitForResultCode(job) == "cancelled");
  CHECK_FALSE(std::filesystem::exists(outputPath));
}

TEST_CASE_FIXTURE(AudioJobHarness, "destroying the runner cancels the pending reads of a stream") {
  const Job read{
      .id = kJobId,
      .work = [stream = std::make_shared<StreamRenderer>(createRenderInput(), 0)](JobControl&) {
        return JobResult{{"left", stream->readBlock(4096).left}};
      }};
  REQUIRE(waitForResultCode(startJob(read)) == "ok");
  startJob(read);
  const auto& lastRead = startJob(read);

  runner.reset();

  CHECK(waitForResultCode(lastRead) == "cancelled");
}

}  // namespace
}  // namespace giusto
