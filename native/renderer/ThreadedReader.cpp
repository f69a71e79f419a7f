#include "renderer/ThreadedReader.h"

#include <utility>

namespace giusto {
namespace {

constexpr int kBlockFrameCount = 16384;
constexpr size_t kMaximumQueuedBlockCount = 4;

}  // namespace

ThreadedReader::ThreadedReader(std::unique_ptr<FrameReader> input)
    : FrameReader(input->getChannelCount()),
      input_(std::move(input)),
      thread_([this] { fillQueue(); }) {}

ThreadedReader::~ThreadedReader() {
  {
    const std::lock_guard lock(mutex_);
    isStopping_ = true;
  }
  stateChanged_.notify_all();
  thread_.join();
}

void ThreadedReader::produceBlock(std::vector<float>& block) {
  std::unique_lock lock(mutex_);
  stateChanged_.wait(lock, [this] { return !blocks_.empty() || inputError_; });
  if (blocks_.empty()) {
    std::rethrow_exception(inputError_);
  }
  block = std::move(blocks_.front());
  blocks_.pop_front();
  stateChanged_.notify_all();
}

void ThreadedReader::fillQueue() {
  try {
    while (waitForQueueSpace()) {
      std::vector<float> block(countSamples(kBlockFrameCount));
      input_->readSamples(block);
      const std::lock_guard lock(mutex_);
      blocks_.push_back(std::move(block));
      stateChanged_.notify_all();
    }
  } catch (...) {
    const std::lock_guard lock(mutex_);
    inputError_ = std::current_exception();
    stateChanged_.notify_all();
  }
}

bool ThreadedReader::waitForQueueSpace() {
  std::unique_lock lock(mutex_);
  stateChanged_.wait(lock,
                     [this] { return isStopping_ || blocks_.size() < kMaximumQueuedBlockCount; });
  return !isStopping_;
}

}  // namespace giusto
