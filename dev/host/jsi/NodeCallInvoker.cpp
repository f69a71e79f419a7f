#include "NodeCallInvoker.h"

#include <jsi/jsi.h>

#include <memory>
#include <stdexcept>
#include <utility>

namespace giusto {

using facebook::react::CallFunc;

NodeCallInvoker::NodeCallInvoker(napi_env env, facebook::jsi::Runtime& runtime)
    : runtime_(runtime) {
  napi_value name = nullptr;
  napi_create_string_utf8(env, "NodeCallInvoker", NAPI_AUTO_LENGTH, &name);
  if (napi_create_threadsafe_function(env, nullptr, nullptr, name, /*max_queue_size=*/0,
                                      /*initial_thread_count=*/1, this, handleShutdown, this,
                                      runFunction, &queue_) != napi_ok) {
    throw std::runtime_error("napi_create_threadsafe_function failed");
  }
  napi_unref_threadsafe_function(env, queue_);
}

void NodeCallInvoker::invokeAsync(CallFunc&& function) noexcept {
  auto ownedFunction = std::make_unique<CallFunc>(std::move(function));
  std::scoped_lock lock(mutex_);
  if (queue_ == nullptr) {
    return;
  }
  if (napi_call_threadsafe_function(queue_, ownedFunction.get(), napi_tsfn_nonblocking) ==
      napi_ok) {
    static_cast<void>(ownedFunction.release());
  } else {
    queue_ = nullptr;
  }
}

void NodeCallInvoker::invokeSync(CallFunc&&) {
  throw std::logic_error("NodeCallInvoker does not support invokeSync");
}

void NodeCallInvoker::runFunction(napi_env env, napi_value, void* invoker, void* function) {
  const std::unique_ptr<CallFunc> ownedFunction(static_cast<CallFunc*>(function));
  // Node passes no `env` while it discards the queue at shutdown.
  if (env == nullptr) {
    return;
  }
  try {
    (*ownedFunction)(static_cast<NodeCallInvoker*>(invoker)->runtime_);
  } catch (const std::exception& exception) {
    napi_value message = nullptr;
    napi_value error = nullptr;
    napi_create_string_utf8(env, exception.what(), NAPI_AUTO_LENGTH, &message);
    napi_create_error(env, nullptr, message, &error);
    napi_fatal_exception(env, error);
  }
}

void NodeCallInvoker::handleShutdown(napi_env, void* invoker, void*) {
  auto* self = static_cast<NodeCallInvoker*>(invoker);
  std::scoped_lock lock(self->mutex_);
  self->queue_ = nullptr;
}

}  // namespace giusto
