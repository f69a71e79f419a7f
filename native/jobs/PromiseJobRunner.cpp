#include "jobs/PromiseJobRunner.h"

#include <react/bridging/LongLivedObject.h>

#include <cstdint>
#include <utility>

namespace giusto {
namespace {

namespace jsi = facebook::jsi;
namespace react = facebook::react;

class FloatBuffer : public jsi::MutableBuffer {
 public:
  explicit FloatBuffer(std::vector<float> values) : values_(std::move(values)) {}

  size_t size() const override { return values_.size() * sizeof(float); }
  uint8_t* data() override { return reinterpret_cast<uint8_t*>(values_.data()); }

 private:
  std::vector<float> values_;
};

jsi::Value convertToJs(jsi::Runtime& runtime, JobValue value) {
  if (const auto* number = std::get_if<double>(&value)) {
    return *number;
  }
  if (const auto* text = std::get_if<std::string>(&value)) {
    return jsi::String::createFromUtf8(runtime, *text);
  }
  auto& floats = std::get<std::vector<float>>(value);
  return jsi::ArrayBuffer(runtime, std::make_shared<FloatBuffer>(std::move(floats)));
}

// Holds a job's JSI values. The runtime's LongLivedObjectCollection owns it, and listeners lock it
// only on the JavaScript thread, so no worker can be the one that destroys it.
class JobCallbacks : public react::LongLivedObject {
 public:
  JobCallbacks(jsi::Runtime& runtime, std::optional<jsi::Function> onProgress)
      : LongLivedObject(runtime), onProgress_(std::move(onProgress)) {}

  jsi::Value createPromise() {
    // The Promise constructor calls the executor synchronously.
    auto executor = jsi::Function::createFromHostFunction(
        runtime_, jsi::PropNameID::forAscii(runtime_, "executor"), 2,
        [this](jsi::Runtime& runtime, const jsi::Value&, const jsi::Value* arguments, size_t) {
          resolve_ = arguments[0].asObject(runtime).asFunction(runtime);
          reject_ = arguments[1].asObject(runtime).asFunction(runtime);
          return jsi::Value::undefined();
        });
    return constructGlobal("Promise", std::move(executor));
  }

  void reportProgress(double fraction) {
    if (onProgress_) {
      onProgress_->call(runtime_, fraction);
    }
  }

  void settlePromise(JobOutcome outcome) {
    if (const auto* failure = std::get_if<JobFailure>(&outcome)) {
      jsi::Object error =
          constructGlobal("Error", convertToJs(runtime_, failure->message)).asObject(runtime_);
      error.setProperty(runtime_, "code", convertToJs(runtime_, failure->code));
      reject_->call(runtime_, error);
      return;
    }
    jsi::Object result(runtime_);
    for (auto& [name, value] : std::get<JobResult>(outcome)) {
      result.setProperty(runtime_, name.c_str(), convertToJs(runtime_, std::move(value)));
    }
    resolve_->call(runtime_, result);
  }

 private:
  jsi::Value constructGlobal(const char* className, jsi::Value argument) {
    return runtime_.global()
        .getPropertyAsFunction(runtime_, className)
        .callAsConstructor(runtime_, argument);
  }

  std::optional<jsi::Function> onProgress_;
  std::optional<jsi::Function> resolve_;
  std::optional<jsi::Function> reject_;
};

JobListener createListener(const std::weak_ptr<JobCallbacks>& weakCallbacks) {
  const auto onProgress = [weakCallbacks](double fraction) {
    if (const auto callbacks = weakCallbacks.lock()) {
      callbacks->reportProgress(fraction);
    }
  };
  const auto onSettled = [weakCallbacks](JobOutcome outcome) {
    if (const auto callbacks = weakCallbacks.lock()) {
      callbacks->allowRelease();
      callbacks->settlePromise(std::move(outcome));
    }
  };
  return {onProgress, onSettled};
}

}  // namespace

PromiseJobRunner::PromiseJobRunner(std::shared_ptr<react::CallInvoker> jsInvoker)
    : runner_([jsInvoker = std::move(jsInvoker)](std::function<void()> task) {
        jsInvoker->invokeAsync([task = std::move(task)](jsi::Runtime&) { task(); });
      }) {}

jsi::Value PromiseJobRunner::startJob(jsi::Runtime& runtime, Job job,
                                      std::optional<jsi::Function> onProgress) {
  const auto callbacks = std::make_shared<JobCallbacks>(runtime, std::move(onProgress));
  jsi::Value promise = callbacks->createPromise();
  runner_.startJob(std::move(job), createListener(callbacks));
  react::LongLivedObjectCollection::get(runtime).add(callbacks);
  return promise;
}

}  // namespace giusto
