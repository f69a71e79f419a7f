cmake_minimum_required(VERSION 3.22)

# React Native loads the library by this name.
project(appmodules)

include(${REACT_ANDROID_DIR}/cmake-utils/ReactNative-application.cmake)

add_subdirectory(${PROJECT_ROOT_DIR}/../native giusto_native)
target_link_libraries(${CMAKE_PROJECT_NAME} giusto_modules)
