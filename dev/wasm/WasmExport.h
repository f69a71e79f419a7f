#pragma once

#define WASM_EXPORT(name) extern "C" __attribute__((export_name(name)))
