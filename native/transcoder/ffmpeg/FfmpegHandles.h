#pragma once

extern "C" {
#include <libavcodec/avcodec.h>
#include <libavformat/avformat.h>
#include <libavutil/channel_layout.h>
#include <libavutil/opt.h>
#include <libswresample/swresample.h>
}

#include <initializer_list>
#include <memory>
#include <new>
#include <string>
#include <utility>

namespace giusto {

template <auto freeFunction>
struct FfmpegDeleter {
  template <typename T>
  void operator()(T* pointer) const {
    freeFunction(&pointer);
  }
};

using CodecContextPtr = std::unique_ptr<AVCodecContext, FfmpegDeleter<avcodec_free_context>>;
using CodecParametersPtr =
    std::unique_ptr<AVCodecParameters, FfmpegDeleter<avcodec_parameters_free>>;
using PacketPtr = std::unique_ptr<AVPacket, FfmpegDeleter<av_packet_free>>;
using ResamplerPtr = std::unique_ptr<SwrContext, FfmpegDeleter<swr_free>>;

// FFmpeg's "frame" is a block here: a frame is one sample of every channel.
using BlockPtr = std::unique_ptr<AVFrame, FfmpegDeleter<av_frame_free>>;

template <typename T>
T* checkAllocation(T* pointer) {
  if (pointer == nullptr) throw std::bad_alloc();
  return pointer;
}

// Throws a JobError with `errorCode` when `result` is negative, and otherwise returns it.
int checkResult(int result, const char* errorCode, const char* operation);

// Sets options of an FFmpeg context or of its private data. An unknown option is an error.
void setOptions(void* context, std::initializer_list<std::pair<const char*, std::string>> options);

PacketPtr createPacket();
CodecParametersPtr copyCodecParameters(const AVCodecParameters& parameters);
BlockPtr createBlock(AVSampleFormat format, const AVChannelLayout& layout, int sampleRate,
                     int frameCount);

// Process-wide. FFmpeg otherwise prints a line for every damaged packet and every closed encoder.
void disableFfmpegLog();

}  // namespace giusto
