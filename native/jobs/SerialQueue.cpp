#include "jobs/SerialQueue.h"

#include <utility>

namespace giusto {

SerialQueue::~SerialQueue() {
  if (thread_.joinable()) {
    thread_.join();
  }
}

void SerialQueue::enqueueTask(std::function<void()> task) {
  std::scoped_lock lock(mutex_);
  if (!isRunning_) {
    if (thread_.joinable()) {
      thread_.join();
    }
    thread_ = std::thread([this] {
      while (const auto nextTask = takeNextTask()) {
        nextTask();
      }
    });
    isRunning_ = true;
  }
  tasks_.push_back(std::move(task));
}

std::function<void()> SerialQueue::takeNextTask() {
  std::scoped_lock lock(mutex_);
  if (tasks_.empty()) {
    isRunning_ = false;
    return nullptr;
  }
  auto task = std::move(tasks_.front());
  tasks_.pop_front();
  return task;
}

}  // namespace giusto
