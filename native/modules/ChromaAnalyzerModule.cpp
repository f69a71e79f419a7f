#include "modules/ChromaAnalyzerModule.h"

#include <cstdint>
#include <utility>
#include <vector>

#include "analysis/ChromaExtractor.h"
#include "io/PcmFileReader.h"

namespace giusto {
namespace {

namespace jsi = facebook::jsi;

constexpr int64_t kWindowFrameCount = ChromaExtractor::kWindowFrameCount;
constexpr size_t kBinsPerOctave = ChromaExtractor::kBinsPerOctave;

JobResult measureFileChroma(const PcmFileReader& reader, JobControl& control) {
  ChromaExtractor extractor(reader.getChannelCount());
  std::vector<float> samples(static_cast<size_t>(kWindowFrameCount * reader.getChannelCount()));
  std::vector<float> values;
  for (int64_t frame = 0; frame < reader.getFrameCount(); frame += kWindowFrameCount) {
    control.waitIfPausedOrThrowIfCancelled();
    reader.readFrames(frame, kWindowFrameCount, samples.data());
    values.resize(values.size() + kBinsPerOctave);
    extractor.measureWindow(samples, std::span(values).last(kBinsPerOctave));
  }
  JobResult result;
  result["binsPerOctave"] = static_cast<double>(kBinsPerOctave);
  result["values"] = std::move(values);
  return result;
}

}  // namespace

ChromaAnalyzerModule::ChromaAnalyzerModule(std::shared_ptr<facebook::react::CallInvoker> jsInvoker)
    : NativeChromaAnalyzerCxxSpec(jsInvoker), jobs_(jsInvoker) {}

jsi::Value ChromaAnalyzerModule::measureChroma(jsi::Runtime& runtime, double jobId,
                                               std::string pcmPath, int channelCount,
                                               double frameCount) {
  const auto work = [=](JobControl& control) {
    const PcmFileReader reader(pcmPath, channelCount, static_cast<int64_t>(frameCount));
    return measureFileChroma(reader, control);
  };
  return jobs_.startJob(runtime, {.id = jobId, .work = work});
}

void ChromaAnalyzerModule::cancel(jsi::Runtime&, double jobId) { jobs_.cancelJob(jobId); }

void ChromaAnalyzerModule::setPaused(jsi::Runtime&, double jobId, bool isPaused) {
  jobs_.setJobPaused(jobId, isPaused);
}

}  // namespace giusto
