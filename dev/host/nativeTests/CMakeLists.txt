# The job runner and real audio jobs under ThreadSanitizer.
cmake_minimum_required(VERSION 3.22)
project(giusto_native_tests C CXX)

find_package(doctest REQUIRED)
include(../ffmpeg.cmake)

add_compile_options(-fsanitize=thread -g1)
add_link_options(-fsanitize=thread)
add_subdirectory(../jsi jsi EXCLUDE_FROM_ALL)
add_subdirectory(../../../native native EXCLUDE_FROM_ALL)

add_executable(native_tests AudioJobsTest.cpp JobRunnerTest.cpp main.cpp)
target_link_libraries(native_tests PRIVATE
  doctest::doctest giusto_io giusto_jobs giusto_renderer giusto_transcoder)
