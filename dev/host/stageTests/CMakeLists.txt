# The stage alone, so that it can be cross-compiled. doctest is one portable header.
cmake_minimum_required(VERSION 3.22)
project(giusto_stage_tests C CXX)

add_subdirectory(../../../native/stage stage)

add_executable(stage_tests StageTest.cpp ../nativeTests/main.cpp)
target_link_libraries(stage_tests PRIVATE giusto_stage)
target_include_directories(stage_tests SYSTEM PRIVATE
  ../../../node_modules/signalsmith-stretch-source/common/cpp)
# qemu-user then needs no ARM64 libraries at run time.
target_link_options(stage_tests PRIVATE -static)
