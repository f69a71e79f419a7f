#include "transcoder/decoding/PcmSamples.h"

#include <algorithm>
#include <bit>
#include <cmath>

namespace giusto {
namespace {

// +24 dBFS. A float recording may exceed full scale, and the export lowers its gain to fit.
constexpr float kMaxSampleMagnitude = 16;
constexpr float kInt16FullScale = 32768.0f;
constexpr float kInt32FullScale = 2147483648.0f;

// The sample's bits, with the most significant one in bit 63.
template <int kByteCount>
uint64_t readAlignedBits(const uint8_t* bytes, bool isBigEndian) {
  uint64_t bits = 0;
  for (int index = 0; index < kByteCount; ++index) {
    bits = bits << 8 | bytes[isBigEndian ? index : kByteCount - 1 - index];
  }
  return bits << (64 - 8 * kByteCount);
}

float convertSigned(uint64_t bits) {
  return static_cast<float>(static_cast<int32_t>(bits >> 32)) / kInt32FullScale;
}

float convertUnsigned(uint64_t bits) { return convertSigned(bits ^ uint64_t{1} << 63); }

float convertFloat32(uint64_t bits) {
  return std::bit_cast<float>(static_cast<uint32_t>(bits >> 32));
}

float convertFloat64(uint64_t bits) { return static_cast<float>(std::bit_cast<double>(bits)); }

// ITU-T G.711: a sign, a 3-bit exponent and a 4-bit mantissa, stored inverted.
float convertMuLaw(uint64_t bits) {
  constexpr int kBias = 0x84;
  const auto code = static_cast<int>(~bits >> 56);
  const int magnitude = ((((code & 0x0F) << 3) + kBias) << (code >> 4 & 7)) - kBias;
  return static_cast<float>((code & 0x80) != 0 ? -magnitude : magnitude) / kInt16FullScale;
}

// ITU-T G.711: the same fields, with every other bit inverted.
float convertALaw(uint64_t bits) {
  const auto code = static_cast<int>(bits >> 56 ^ 0x55);
  const int exponent = code >> 4 & 7;
  const int mantissa = ((code & 0x0F) << 4) + 8;
  const int magnitude = exponent == 0 ? mantissa : (mantissa + 0x100) << (exponent - 1);
  return static_cast<float>((code & 0x80) != 0 ? magnitude : -magnitude) / kInt16FullScale;
}

using Converter = void (*)(const uint8_t* bytes, bool isBigEndian, std::span<float> samples);

template <int kByteCount, float (*convertSample)(uint64_t)>
void convertSamples(const uint8_t* bytes, bool isBigEndian, std::span<float> samples) {
  for (float& sample : samples) {
    sample = convertSample(readAlignedBits<kByteCount>(bytes, isBigEndian));
    bytes += kByteCount;
  }
}

struct ConverterEntry {
  SampleType sampleType;
  int bytesPerSample;
  Converter convert;
};

constexpr ConverterEntry kConverters[] = {
    {SampleType::kSigned, 1, convertSamples<1, convertSigned>},
    {SampleType::kSigned, 2, convertSamples<2, convertSigned>},
    {SampleType::kSigned, 3, convertSamples<3, convertSigned>},
    {SampleType::kSigned, 4, convertSamples<4, convertSigned>},
    {SampleType::kUnsigned, 1, convertSamples<1, convertUnsigned>},
    {SampleType::kFloat, 4, convertSamples<4, convertFloat32>},
    {SampleType::kFloat, 8, convertSamples<8, convertFloat64>},
    {SampleType::kMuLaw, 1, convertSamples<1, convertMuLaw>},
    {SampleType::kALaw, 1, convertSamples<1, convertALaw>},
};

struct CodecEntry {
  AVCodecID codecId;
  PcmEncoding encoding;
};

constexpr CodecEntry kCodecs[] = {
    {AV_CODEC_ID_PCM_S8, {SampleType::kSigned, 1}},
    {AV_CODEC_ID_PCM_U8, {SampleType::kUnsigned, 1}},
    {AV_CODEC_ID_PCM_S16LE, {SampleType::kSigned, 2, false}},
    {AV_CODEC_ID_PCM_S16BE, {SampleType::kSigned, 2, true}},
    {AV_CODEC_ID_PCM_S24LE, {SampleType::kSigned, 3, false}},
    {AV_CODEC_ID_PCM_S24BE, {SampleType::kSigned, 3, true}},
    {AV_CODEC_ID_PCM_S32LE, {SampleType::kSigned, 4, false}},
    {AV_CODEC_ID_PCM_S32BE, {SampleType::kSigned, 4, true}},
    {AV_CODEC_ID_PCM_F32LE, {SampleType::kFloat, 4, false}},
    {AV_CODEC_ID_PCM_F32BE, {SampleType::kFloat, 4, true}},
    {AV_CODEC_ID_PCM_F64LE, {SampleType::kFloat, 8, false}},
    {AV_CODEC_ID_PCM_F64BE, {SampleType::kFloat, 8, true}},
    {AV_CODEC_ID_PCM_MULAW, {SampleType::kMuLaw, 1}},
    {AV_CODEC_ID_PCM_ALAW, {SampleType::kALaw, 1}},
};

Converter findConverter(const PcmEncoding& encoding) {
  for (const ConverterEntry& entry : kConverters) {
    if (entry.sampleType == encoding.sampleType &&
        entry.bytesPerSample == encoding.bytesPerSample) {
      return entry.convert;
    }
  }
  return nullptr;
}

}  // namespace

std::optional<PcmEncoding> findPcmEncoding(AVCodecID codecId) {
  for (const CodecEntry& entry : kCodecs) {
    if (entry.codecId == codecId) return entry.encoding;
  }
  return std::nullopt;
}

bool isSupportedEncoding(const PcmEncoding& encoding) { return findConverter(encoding) != nullptr; }

BlockPtr convertPcmToBlock(std::span<const uint8_t> bytes, const PcmEncoding& encoding,
                           const AVChannelLayout& layout, int sampleRate) {
  const size_t frameCount = bytes.size() / encoding.bytesPerSample / layout.nb_channels;
  if (frameCount == 0) return nullptr;
  BlockPtr block = createBlock(AV_SAMPLE_FMT_FLT, layout, sampleRate, static_cast<int>(frameCount));
  const std::span samples(reinterpret_cast<float*>(block->data[0]),
                          frameCount * layout.nb_channels);
  findConverter(encoding)(bytes.data(), encoding.isBigEndian, samples);
  if (encoding.sampleType == SampleType::kFloat) sanitizeSamples(samples);
  return block;
}

void sanitizeSamples(std::span<float> samples) {
  for (float& sample : samples) {
    const float finiteSample = std::isfinite(sample) ? sample : 0.0f;
    sample = std::clamp(finiteSample, -kMaxSampleMagnitude, kMaxSampleMagnitude);
  }
}

}  // namespace giusto
