#pragma once

#include <ReactCommon/CallInvoker.h>
#include <node_api.h>

#include <mutex>

namespace giusto {

// Runs functions on Node's event loop, in call order. It does not keep the process alive.
class NodeCallInvoker : public facebook::react::CallInvoker {
 public:
  // `runtime` and this object must outlive `env`.
  NodeCallInvoker(napi_env env, facebook::jsi::Runtime& runtime);

  // Drops `function` once the Node environment has shut down.
  void invokeAsync(facebook::react::CallFunc&& function) noexcept override;
  void invokeSync(facebook::react::CallFunc&& function) override;

 private:
  static void runFunction(napi_env env, napi_value, void* invoker, void* function);
  static void handleShutdown(napi_env, void* invoker, void*);

  facebook::jsi::Runtime& runtime_;
  std::mutex mutex_;
  napi_threadsafe_function queue_ = nullptr;
};

}  // namespace giusto
