#include "modules/AudioTranscoderModule.h"

#include <cstdint>
#include <utility>

#include "transcoder/Transcoder.h"
#include "transcoder/ffmpeg/FfmpegHandles.h"

namespace giusto {

namespace jsi = facebook::jsi;

AudioTranscoderModule::AudioTranscoderModule(
    std::shared_ptr<facebook::react::CallInvoker> jsInvoker)
    : NativeAudioTranscoderCxxSpec(jsInvoker), jobs_(jsInvoker) {
  disableFfmpegLog();
}

jsi::Value AudioTranscoderModule::extractAudio(jsi::Runtime& runtime, double jobId,
                                               std::string inputPath, std::string outputPath,
                                               double maxDurationMs, jsi::Function onProgress) {
  const auto work = [=](JobControl& control) {
    const SourceKind kind = giusto::extractAudio({inputPath, outputPath, maxDurationMs}, control);
    JobResult result;
    result["sourceKind"] = std::string(kind == SourceKind::kVideo ? "video" : "audio");
    return result;
  };
  return jobs_.startJob(runtime, {.id = jobId, .outputPath = outputPath, .work = work},
                        std::move(onProgress));
}

jsi::Value AudioTranscoderModule::decodeToPcm(jsi::Runtime& runtime, double jobId,
                                              std::string inputPath, std::string outputPath,
                                              double maxDurationMs, jsi::Function onProgress) {
  const auto work = [=](JobControl& control) {
    DecodedAudio audio = giusto::decodeToPcm({inputPath, outputPath, maxDurationMs}, control);
    JobResult result;
    result["frameCount"] = static_cast<double>(audio.frameCount);
    result["channels"] = static_cast<double>(audio.channelCount);
    result["sampleRate"] = static_cast<double>(audio.sourceSampleRate);
    result["waveformPeaks"] = std::move(audio.waveformPeaks);
    return result;
  };
  return jobs_.startJob(runtime, {.id = jobId, .outputPath = outputPath, .work = work},
                        std::move(onProgress));
}

jsi::Value AudioTranscoderModule::encodeAac(jsi::Runtime& runtime, double jobId,
                                            std::string pcmPath, int channelCount,
                                            double frameCount, double gain, int bitrateKbps,
                                            std::string outputPath, jsi::Function onProgress) {
  const EncodeRequest request{.pcmPath = std::move(pcmPath),
                              .channelCount = channelCount,
                              .frameCount = static_cast<int64_t>(frameCount),
                              .gain = static_cast<float>(gain),
                              .bitrateKbps = bitrateKbps,
                              .outputPath = outputPath};
  const auto work = [request](JobControl& control) {
    JobResult result;
    result["decodedPeak"] = static_cast<double>(giusto::encodeAac(request, control));
    return result;
  };
  return jobs_.startJob(runtime, {.id = jobId, .outputPath = outputPath, .work = work},
                        std::move(onProgress));
}

void AudioTranscoderModule::cancel(jsi::Runtime&, double jobId) { jobs_.cancelJob(jobId); }

void AudioTranscoderModule::setPaused(jsi::Runtime&, double jobId, bool isPaused) {
  jobs_.setJobPaused(jobId, isPaused);
}

}  // namespace giusto
