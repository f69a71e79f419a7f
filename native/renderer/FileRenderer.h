#pragma once

#include <string>

#include "common/JobControl.h"
#include "renderer/RenderInput.h"

namespace giusto {

// Writes the whole result as a PCM file and returns its peak. Each step of the stage runs on its
// own thread. Throws JobError, and then leaves no file.
float renderPcmFile(const RenderInput& input, const std::string& outputPath, JobControl& control);

}  // namespace giusto
