find_package(Threads REQUIRED)

add_library(giusto_jobs STATIC JobRunner.cpp JobSignals.cpp RunningJob.cpp SerialQueue.cpp)
target_include_directories(giusto_jobs PUBLIC ..)
target_link_libraries(giusto_jobs PUBLIC Threads::Threads)

add_library(giusto_promise_jobs STATIC PromiseJobRunner.cpp)
target_link_libraries(giusto_promise_jobs PUBLIC giusto_jobs giusto_react_native)
