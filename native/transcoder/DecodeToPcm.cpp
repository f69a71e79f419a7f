#include "common/JobError.h"
#include "io/PcmFileWriter.h"
#include "transcoder/AudioFormat.h"
#include "transcoder/Peaks.h"
#include "transcoder/Transcoder.h"
#include "transcoder/container/FormatDetection.h"
#include "transcoder/decoding/DurationLimit.h"
#include "transcoder/decoding/SampleReader.h"

namespace giusto {

DecodedAudio decodeToPcm(const TranscodeRequest& request, JobControl& control) {
  const InputFile input(request.inputPath);
  SampleReader reader(openAudioSource(input, findAudioTrack(input, control), control),
                      kPcmSampleRateHz);
  const int channelCount = reader.getChannelCount();
  PcmFileWriter writer(request.outputPath, channelCount);
  WaveformPeakCollector peaks(channelCount);

  for (auto samples = reader.readSamples(); !samples.empty(); samples = reader.readSamples()) {
    writer.writeFrames(samples.data(), std::ssize(samples) / channelCount);
    peaks.addSamples(samples);
    checkFrameCount(writer.getFrameCount(), kPcmSampleRateHz, request.maxDurationMs);
    control.reportProgress(reader.getProgress());
  }
  if (writer.getFrameCount() == 0) {
    throw JobError(error_code::kUnsupportedFormat,
                   "The audio is shorter than the resampling filter");
  }

  writer.commit();
  return {writer.getFrameCount(), channelCount, reader.getSourceSampleRate(), peaks.takePeaks()};
}

}  // namespace giusto
