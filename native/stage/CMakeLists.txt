# The tempo and pitch stage. Its third-party sources share the include prefix `audioapi/` with
# react-native-audio-api, so their directory is private to this target.
get_filename_component(GIUSTO_STRETCH_SOURCE_DIRECTORY
  "${CMAKE_CURRENT_SOURCE_DIR}/../../node_modules/signalsmith-stretch-source/common/cpp" ABSOLUTE)

add_library(giusto_stage STATIC
  FrameReader.cpp
  PrefixedPffft.c
  Resampler.cpp
  Stage.cpp
  StereoMix.cpp
  Stretcher.cpp)
target_compile_features(giusto_stage PUBLIC cxx_std_20)
target_include_directories(giusto_stage PUBLIC ..)
target_include_directories(giusto_stage SYSTEM PRIVATE "${GIUSTO_STRETCH_SOURCE_DIRECTORY}")

target_compile_options(giusto_stage PRIVATE -fno-math-errno -fno-trapping-math)
if(CMAKE_SYSTEM_PROCESSOR MATCHES "x86_64|AMD64")
  # Android's x86_64 ABI guarantees SSE4.2, which rounds in one instruction as ARM64 does.
  target_compile_options(giusto_stage PRIVATE -msse4.2)
endif()
