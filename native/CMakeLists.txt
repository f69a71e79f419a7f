# Defines giusto_modules, the C++ TurboModules. Android's app build adds this directory after
# ReactNative-application.cmake. A host build first defines giusto_react_native and giusto_ffmpeg.
cmake_minimum_required(VERSION 3.22)

set(CMAKE_CXX_STANDARD 20)
set(CMAKE_CXX_STANDARD_REQUIRED ON)
set(CMAKE_POSITION_INDEPENDENT_CODE ON)
set(CMAKE_C_VISIBILITY_PRESET hidden)
set(CMAKE_CXX_VISIBILITY_PRESET hidden)
# Debug builds too: unoptimised, the stage is slower than real time.
add_compile_options(-O3)

if(ANDROID)
  include(android.cmake)
endif()

add_subdirectory(jobs)
add_subdirectory(io)
add_subdirectory(stage)
add_subdirectory(renderer)
add_subdirectory(transcoder)
add_subdirectory(analysis)

file(GLOB GIUSTO_MODULE_SOURCES CONFIGURE_DEPENDS modules/*.cpp)
add_library(giusto_modules STATIC ${GIUSTO_MODULE_SOURCES})
target_include_directories(giusto_modules PUBLIC .)
target_link_libraries(giusto_modules PUBLIC
  giusto_analysis giusto_io giusto_promise_jobs giusto_renderer giusto_transcoder)
