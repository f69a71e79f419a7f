#include "renderer/StreamRenderer.h"

#include <utility>

namespace giusto {

StreamRenderer::StreamRenderer(RenderInput input, int64_t startFrame)
    : input_(std::move(input)), startFrame_(startFrame) {}

StereoBlock StreamRenderer::readBlock(size_t frameCount) {
  if (!stage_) {
    stage_.emplace(openStageSource(input_), input_.plan, startFrame_);
  }
  StereoBlock block{std::vector<float>(frameCount), std::vector<float>(frameCount)};
  block.peak = stage_->readStereoFrames(block.left, block.right);
  return block;
}

}  // namespace giusto
