#pragma once

#include <condition_variable>
#include <deque>
#include <exception>
#include <memory>
#include <mutex>
#include <thread>
#include <vector>

#include "stage/FrameReader.h"

namespace giusto {

// Reads `input` a bounded distance ahead on its own thread. The samples are unchanged, and an
// exception of `input` is rethrown by the read that reaches it.
class ThreadedReader final : public FrameReader {
 public:
  explicit ThreadedReader(std::unique_ptr<FrameReader> input);
  ~ThreadedReader() override;

 private:
  void produceBlock(std::vector<float>& block) override;
  void fillQueue();
  // False once the reader is being destroyed.
  bool waitForQueueSpace();

  const std::unique_ptr<FrameReader> input_;
  std::mutex mutex_;
  std::condition_variable stateChanged_;
  std::deque<std::vector<float>> blocks_;
  std::exception_ptr inputError_;
  bool isStopping_ = false;
  // Declared last, because it uses every other member.
  std::thread thread_;
};

}  // namespace giusto
