# The transcoder under AddressSanitizer and UndefinedBehaviorSanitizer.
cmake_minimum_required(VERSION 3.22)
project(giusto_fuzz CXX)

set(CMAKE_CXX_STANDARD 20)
include(../ffmpeg.cmake)

set(SANITIZER_OPTIONS -fsanitize=address,undefined,float-cast-overflow -fno-sanitize-recover=all)
add_compile_options(${SANITIZER_OPTIONS} -g1)
add_compile_definitions(_GLIBCXX_ASSERTIONS)
add_link_options(${SANITIZER_OPTIONS})
set(CMAKE_CXX_FLAGS_RELEASE -O1)
add_subdirectory(../../../native/io io)
add_subdirectory(../../../native/transcoder transcoder)

add_executable(fuzz_transcoder FuzzTranscoder.cpp)
target_link_libraries(fuzz_transcoder PRIVATE giusto_transcoder)
