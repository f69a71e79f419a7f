#include <audioapi/AudioAPIModuleInstaller.h>
#include <audioapi/ios/core/IOSAudioPlayer.h>

#include <algorithm>
#include <memory>
#include <span>
#include <string>

#include "JsiAddon.h"

namespace giusto {
namespace {

namespace jsi = facebook::jsi;
using audioapi::AudioEvent;
using audioapi::AudioEventHandlerRegistry;
using audioapi::IOSAudioPlayer;
using audioapi::RENDER_QUANTUM_SIZE;

std::span<float> getSamples(jsi::Runtime& runtime, const jsi::Value& arrayBuffer) {
  auto buffer = arrayBuffer.asObject(runtime).getArrayBuffer(runtime);
  return {reinterpret_cast<float*>(buffer.data(runtime)), buffer.size(runtime) / sizeof(float)};
}

jsi::Value renderFrames(jsi::Runtime& runtime, const jsi::Value* arguments) {
  const auto left = getSamples(runtime, arguments[0]);
  const auto right = getSamples(runtime, arguments[1]);
  if (left.size() != right.size() || left.size() % RENDER_QUANTUM_SIZE != 0) {
    throw jsi::JSError(runtime, "left and right must hold the same whole number of quanta");
  }
  auto* player = IOSAudioPlayer::getOpenPlayer();
  for (size_t index = 0; player != nullptr && index < left.size(); index += RENDER_QUANTUM_SIZE) {
    const auto& quantum = player->renderQuantum();
    std::copy_n(quantum.getChannel(0)->begin(), RENDER_QUANTUM_SIZE, &left[index]);
    std::copy_n(quantum.getChannel(1)->begin(), RENDER_QUANTUM_SIZE, &right[index]);
  }
  return jsi::Value::undefined();
}

jsi::Value getDriverState(jsi::Runtime& runtime, const jsi::Value*) {
  const auto* player = IOSAudioPlayer::getOpenPlayer();
  if (player == nullptr) {
    return jsi::Value::null();
  }
  jsi::Object state(runtime);
  state.setProperty(runtime, "isRunning", player->isRunning());
  state.setProperty(runtime, "sampleRate", static_cast<double>(player->getSampleRate()));
  return state;
}

template <typename Function>
void exportFunction(jsi::Runtime& runtime, jsi::Object& exports, const char* name,
                    Function function) {
  const auto id = jsi::PropNameID::forAscii(runtime, name);
  auto call = [function](jsi::Runtime& runtime, const jsi::Value&, const jsi::Value* arguments,
                         size_t) -> jsi::Value { return function(runtime, arguments); };
  exports.setProperty(runtime, id, jsi::Function::createFromHostFunction(runtime, id, 0, call));
}

// Exports a function that raises a system event with the payload made from its arguments. It
// shares the audio thread's queue, so events arrive in order with those of renderFrames.
template <typename PayloadFactory>
void exportEvent(jsi::Runtime& runtime, jsi::Object& exports, const char* name,
                 const std::shared_ptr<AudioEventHandlerRegistry>& registry, AudioEvent event,
                 PayloadFactory createPayload) {
  exportFunction(runtime, exports, name, [=](jsi::Runtime& runtime, const jsi::Value* arguments) {
    return registry->dispatchEventFromAudioThread(event, audioapi::kBroadcastListenerId,
                                                  createPayload(runtime, arguments));
  });
}

audioapi::EmptyPayload createEmptyPayload(jsi::Runtime&, const jsi::Value*) { return {}; }

audioapi::StringPayload createRoutePayload(jsi::Runtime& runtime, const jsi::Value* arguments) {
  return {.name = "reason", .reason = arguments[0].asString(runtime).utf8(runtime)};
}

audioapi::InterruptionPayload createInterruptionPayload(jsi::Runtime& runtime,
                                                        const jsi::Value* arguments) {
  return {.type = arguments[0].asString(runtime).utf8(runtime),
          .shouldResume = arguments[1].asBool()};
}

jsi::Object createExports(jsi::Runtime& runtime,
                          const std::shared_ptr<facebook::react::CallInvoker>& callInvoker) {
  const auto registry = std::make_shared<AudioEventHandlerRegistry>(&runtime, callInvoker);
  audioapi::AudioAPIModuleInstaller::injectJSIBindings(&runtime, callInvoker, registry);

  jsi::Object exports(runtime);
  exportFunction(runtime, exports, "renderFrames", renderFrames);
  exportFunction(runtime, exports, "getDriverState", getDriverState);
  exportEvent(runtime, exports, "emitRouteChange", registry, AudioEvent::ROUTE_CHANGE,
              createRoutePayload);
  exportEvent(runtime, exports, "emitInterruption", registry, AudioEvent::INTERRUPTION,
              createInterruptionPayload);
  exportEvent(runtime, exports, "emitRemotePlay", registry, AudioEvent::PLAYBACK_NOTIFICATION_PLAY,
              createEmptyPayload);
  exportEvent(runtime, exports, "emitRemotePause", registry,
              AudioEvent::PLAYBACK_NOTIFICATION_PAUSE, createEmptyPayload);
  exportEvent(runtime, exports, "emitDuck", registry, AudioEvent::DUCK, createEmptyPayload);
  return exports;
}

}  // namespace
}  // namespace giusto

NAPI_MODULE_INIT() { return giusto::initializeJsiAddon(env, giusto::createExports); }
