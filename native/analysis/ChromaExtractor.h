#pragma once

#include <memory>
#include <span>
#include <vector>

struct PFFFT_Setup;

namespace giusto {

// Folds the spectral peaks of one window of 44.1 kHz audio into one octave. It uses no threads,
// files or exceptions, so it also compiles to WebAssembly.
class ChromaExtractor {
 public:
  static constexpr int kWindowFrameCount = 16384;
  // Bin 0 is centred on C at A = 440 Hz.
  static constexpr int kBinsPerOctave = 36;

  explicit ChromaExtractor(int channelCount);

  // Reads kWindowFrameCount frames and overwrites the kBinsPerOctave values of `chroma` with sums
  // of peak amplitudes, where 1 is a full-scale sine.
  void measureWindow(std::span<const float> interleavedSamples, std::span<float> chroma);

 private:
  using AlignedFloats = std::unique_ptr<float[], void (*)(void*)>;

  static AlignedFloats allocateFftBuffer();
  void computeAmplitudes(std::span<const float> interleavedSamples);
  bool isTonalPeak(int fftBin) const;

  int channelCount_;
  std::unique_ptr<PFFFT_Setup, void (*)(PFFFT_Setup*)> fftSetup_;
  AlignedFloats fftBuffer_ = allocateFftBuffer();
  AlignedFloats fftWorkspace_ = allocateFftBuffer();
  std::vector<float> window_;
  std::vector<float> amplitudes_;
};

}  // namespace giusto
