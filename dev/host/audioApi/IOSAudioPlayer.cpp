#include <audioapi/core/utils/Constants.h>
#include <audioapi/core/utils/CurrentRenderScope.h>
#include <audioapi/ios/core/IOSAudioPlayer.h>

namespace audioapi {
namespace {

std::atomic<IOSAudioPlayer*> openPlayer = nullptr;

}  // namespace

IOSAudioPlayer::IOSAudioPlayer(const RenderFunction& renderAudio, float sampleRate,
                               int channelCount, std::atomic<uint32_t>& currentRenders)
    : renderAudio_(renderAudio),
      buffer_(std::make_shared<DSPAudioBuffer>(RENDER_QUANTUM_SIZE, channelCount, sampleRate)),
      currentRenders_(currentRenders) {
  openPlayer = this;
}

IOSAudioPlayer::~IOSAudioPlayer() { cleanup(); }

IOSAudioPlayer* IOSAudioPlayer::getOpenPlayer() { return openPlayer; }

bool IOSAudioPlayer::resume() {
  isRunning_ = true;
  return true;
}

void IOSAudioPlayer::suspend() { isRunning_ = false; }

void IOSAudioPlayer::cleanup() {
  IOSAudioPlayer* expected = this;
  openPlayer.compare_exchange_strong(expected, nullptr);
}

const DSPAudioBuffer& IOSAudioPlayer::renderQuantum() {
  const CurrentRenderScope renderScope(currentRenders_);
  if (isRunning_) {
    renderAudio_(buffer_, RENDER_QUANTUM_SIZE);
  } else {
    buffer_->zero();
  }
  return *buffer_;
}

}  // namespace audioapi
