#pragma once

#include <deque>
#include <functional>
#include <mutex>
#include <thread>

namespace giusto {

// Runs tasks in order on a worker thread, which exists only while tasks are queued.
class SerialQueue {
 public:
  // Blocks until every queued task has run.
  ~SerialQueue();

  // `task` must not throw.
  void enqueueTask(std::function<void()> task);

 private:
  // Empty once the queue is drained; the worker thread must then exit.
  std::function<void()> takeNextTask();

  std::mutex mutex_;
  std::deque<std::function<void()>> tasks_;
  bool isRunning_ = false;
  std::thread thread_;
};

}  // namespace giusto
