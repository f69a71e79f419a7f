#include "modules/StretchRendererModule.h"

#include <cstdint>
#include <cstring>
#include <utility>
#include <vector>

#include "common/JobError.h"
#include "renderer/FileRenderer.h"

namespace giusto {
namespace {

namespace jsi = facebook::jsi;

double readNumber(jsi::Runtime& runtime, const jsi::Object& object, const char* name) {
  return object.getProperty(runtime, name).asNumber();
}

// The property is a Float64Array that spans its whole buffer.
std::vector<double> readNumbers(jsi::Runtime& runtime, const jsi::Object& object,
                                const char* name) {
  const jsi::ArrayBuffer buffer = object.getPropertyAsObject(runtime, name)
                                      .getPropertyAsObject(runtime, "buffer")
                                      .getArrayBuffer(runtime);
  std::vector<double> numbers(buffer.size(runtime) / sizeof(double));
  std::memcpy(numbers.data(), buffer.data(runtime), numbers.size() * sizeof(double));
  return numbers;
}

StretchPlan readPlan(jsi::Runtime& runtime, const jsi::Object& object) {
  StretchPlan plan;
  plan.resultFrameCount = static_cast<int64_t>(readNumber(runtime, object, "resultFrameCount"));
  const jsi::Array passes = object.getPropertyAsObject(runtime, "passes").asArray(runtime);
  for (size_t index = 0; index < passes.size(runtime); ++index) {
    const jsi::Object pass = passes.getValueAtIndex(runtime, index).asObject(runtime);
    plan.passes.push_back({
        .leadingResampleRatio = readNumber(runtime, pass, "leadingResampleRatio"),
        .trailingResampleRatio = readNumber(runtime, pass, "trailingResampleRatio"),
        .formantFactor = readNumber(runtime, pass, "formantFactor"),
        .inputFrames = readNumbers(runtime, pass, "inputFrames"),
        .outputFrames = readNumbers(runtime, pass, "outputFrames"),
    });
  }
  return plan;
}

RenderInput readRenderInput(jsi::Runtime& runtime, const jsi::Object& source,
                            const jsi::Object& plan) {
  return {
      .sourcePath = source.getProperty(runtime, "path").asString(runtime).utf8(runtime),
      .channelCount = static_cast<int>(readNumber(runtime, source, "channels")),
      .sourceFrameCount = static_cast<int64_t>(readNumber(runtime, source, "frameCount")),
      .plan = readPlan(runtime, plan),
  };
}

}  // namespace

StretchRendererModule::StretchRendererModule(
    std::shared_ptr<facebook::react::CallInvoker> jsInvoker)
    : NativeStretchRendererCxxSpec(jsInvoker), jobs_(jsInvoker) {}

jsi::Value StretchRendererModule::renderToFile(jsi::Runtime& runtime, double jobId,
                                               jsi::Object source, jsi::Object plan,
                                               std::string outputPath, jsi::Function onProgress) {
  const auto work = [input = readRenderInput(runtime, source, plan),
                     outputPath](JobControl& control) {
    JobResult result;
    result["peak"] = static_cast<double>(renderPcmFile(input, outputPath, control));
    return result;
  };
  return jobs_.startJob(runtime, {.id = jobId, .outputPath = outputPath, .work = work},
                        std::move(onProgress));
}

void StretchRendererModule::cancel(jsi::Runtime&, double jobId) { jobs_.cancelJob(jobId); }

void StretchRendererModule::setPaused(jsi::Runtime&, double jobId, bool isPaused) {
  jobs_.setJobPaused(jobId, isPaused);
}

void StretchRendererModule::openStream(jsi::Runtime& runtime, double streamId, jsi::Object source,
                                       jsi::Object plan, double startFrame) {
  streamsById_[streamId] = std::make_shared<StreamRenderer>(readRenderInput(runtime, source, plan),
                                                            static_cast<int64_t>(startFrame));
}

jsi::Value StretchRendererModule::readBlock(jsi::Runtime& runtime, double streamId,
                                            int frameCount) {
  const auto entry = streamsById_.find(streamId);
  const auto stream = entry == streamsById_.end() ? nullptr : entry->second;
  const auto work = [stream, frameCount](JobControl&) {
    if (!stream) {
      throw JobError(error_code::kCancelled, "The stream is closed");
    }
    StereoBlock block = stream->readBlock(static_cast<size_t>(frameCount));
    JobResult result;
    result["left"] = std::move(block.left);
    result["right"] = std::move(block.right);
    result["peak"] = static_cast<double>(block.peak);
    return result;
  };
  return jobs_.startJob(runtime, {.id = streamId, .work = work});
}

void StretchRendererModule::closeStream(jsi::Runtime&, double streamId) {
  streamsById_.erase(streamId);
  jobs_.cancelJob(streamId);
}

}  // namespace giusto
