cmake_minimum_required(VERSION 3.22)
project(giusto_addon C CXX)

include(../ffmpeg.cmake)
add_subdirectory(../jsi jsi)
add_subdirectory(../../../native native)

add_jsi_addon(giusto addon.cpp)
target_link_libraries(giusto PRIVATE giusto_modules)
