#include "transcoder/ffmpeg/FfmpegHandles.h"

#include "common/JobError.h"

namespace giusto {

int checkResult(int result, const char* errorCode, const char* operation) {
  if (result >= 0) return result;
  char description[AV_ERROR_MAX_STRING_SIZE];
  av_strerror(result, description, sizeof(description));
  throw JobError(errorCode, std::string(operation) + " failed: " + description);
}

void setOptions(void* context, std::initializer_list<std::pair<const char*, std::string>> options) {
  for (const auto& [name, value] : options) {
    checkResult(av_opt_set(context, name, value.c_str(), AV_OPT_SEARCH_CHILDREN),
                error_code::kUnexpectedError, name);
  }
}

PacketPtr createPacket() { return PacketPtr(checkAllocation(av_packet_alloc())); }

CodecParametersPtr copyCodecParameters(const AVCodecParameters& parameters) {
  CodecParametersPtr copy(checkAllocation(avcodec_parameters_alloc()));
  checkResult(avcodec_parameters_copy(copy.get(), &parameters), error_code::kUnexpectedError,
              "avcodec_parameters_copy");
  return copy;
}

BlockPtr createBlock(AVSampleFormat format, const AVChannelLayout& layout, int sampleRate,
                     int frameCount) {
  BlockPtr block(checkAllocation(av_frame_alloc()));
  block->format = format;
  block->sample_rate = sampleRate;
  block->nb_samples = frameCount;
  checkResult(av_channel_layout_copy(&block->ch_layout, &layout), error_code::kUnexpectedError,
              "av_channel_layout_copy");
  checkResult(av_frame_get_buffer(block.get(), 0), error_code::kUnexpectedError,
              "av_frame_get_buffer");
  return block;
}

void disableFfmpegLog() { av_log_set_level(AV_LOG_QUIET); }

}  // namespace giusto
