# React Native's JSI and TurboModule code on Node-API. build.mjs passes these variables.
#   NODE_API_JSI_DIRECTORY  Microsoft.ReactNative.Cxx of react-native-windows
#   CODEGEN_DIRECTORY       the generated GiustoSpecJSI.h
#   ADDON_DIRECTORY         where .node files are written
get_filename_component(NODE_MODULES_DIRECTORY ../../../node_modules ABSOLUTE)
set(REACT_COMMON_DIRECTORY ${NODE_MODULES_DIRECTORY}/react-native/ReactCommon)

add_library(giusto_react_native STATIC
  ${REACT_COMMON_DIRECTORY}/jsi/jsi/jsi.cpp
  ${REACT_COMMON_DIRECTORY}/react/bridging/LongLivedObject.cpp
  ${REACT_COMMON_DIRECTORY}/react/nativemodule/core/ReactCommon/TurboModule.cpp)
target_include_directories(giusto_react_native SYSTEM PUBLIC
  .
  ${CODEGEN_DIRECTORY}
  ${REACT_COMMON_DIRECTORY}
  ${REACT_COMMON_DIRECTORY}/callinvoker
  ${REACT_COMMON_DIRECTORY}/jsi
  ${REACT_COMMON_DIRECTORY}/react/nativemodule/core)
# Without NDEBUG, React Native's assertions need glog.
target_compile_definitions(giusto_react_native PUBLIC NDEBUG)
target_compile_features(giusto_react_native PUBLIC cxx_std_20)

add_library(giusto_node_jsi STATIC
  JsiAddon.cpp
  NodeCallInvoker.cpp
  ${NODE_API_JSI_DIRECTORY}/NodeApiJsiRuntime.cpp
  ${NODE_API_JSI_DIRECTORY}/ApiLoaders/JSRuntimeApi.cpp
  ${NODE_API_JSI_DIRECTORY}/ApiLoaders/NodeApi.cpp)
target_include_directories(giusto_node_jsi SYSTEM
  PUBLIC ${NODE_API_JSI_DIRECTORY}/node-api
  PRIVATE ${NODE_API_JSI_DIRECTORY})
# The runtime is written for MSVC and its standard library.
target_compile_definitions(giusto_node_jsi PRIVATE JSI_VERSION=21 __cdecl=)
target_compile_options(giusto_node_jsi PRIVATE
  "SHELL:-include atomic" "SHELL:-include cstring" "SHELL:-include utility"
  -Wno-cpp -Wno-invalid-offsetof)
target_link_libraries(giusto_node_jsi PUBLIC giusto_react_native ${CMAKE_DL_LIBS})

set_target_properties(giusto_react_native giusto_node_jsi PROPERTIES
  POSITION_INDEPENDENT_CODE ON CXX_VISIBILITY_PRESET hidden)

# Builds <name>.node from the sources that follow, for loadAddon(<name>).
function(add_jsi_addon name)
  add_library(${name} MODULE ${ARGN})
  target_link_libraries(${name} PRIVATE giusto_node_jsi)
  set_target_properties(${name} PROPERTIES CXX_VISIBILITY_PRESET hidden)
  if(APPLE)
    target_link_options(${name} PRIVATE -undefined dynamic_lookup)
  endif()
  # The rename is atomic, so a concurrent process never loads a partial file.
  set(addon_path ${ADDON_DIRECTORY}/${name}.node)
  add_custom_command(TARGET ${name} POST_BUILD
    COMMAND ${CMAKE_COMMAND} -E copy $<TARGET_FILE:${name}> ${addon_path}.partial
    COMMAND ${CMAKE_COMMAND} -E rename ${addon_path}.partial ${addon_path}
    BYPRODUCTS ${addon_path})
endfunction()
