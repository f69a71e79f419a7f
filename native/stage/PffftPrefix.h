#pragma once

// react-native-audio-api links its own pffft into the app. Hidden visibility does not separate two
// static libraries on iOS, so every external symbol of this copy is renamed.
#define cfftf1_ps giusto_cfftf1_ps
#define cffti1_ps giusto_cffti1_ps
#define pffft_aligned_free giusto_pffft_aligned_free
#define pffft_aligned_malloc giusto_pffft_aligned_malloc
#define pffft_cplx_finalize giusto_pffft_cplx_finalize
#define pffft_cplx_preprocess giusto_pffft_cplx_preprocess
#define pffft_destroy_setup giusto_pffft_destroy_setup
#define pffft_new_setup giusto_pffft_new_setup
#define pffft_simd_size giusto_pffft_simd_size
#define pffft_transform giusto_pffft_transform
#define pffft_transform_internal giusto_pffft_transform_internal
#define pffft_transform_ordered giusto_pffft_transform_ordered
#define pffft_zconvolve_accumulate giusto_pffft_zconvolve_accumulate
#define pffft_zreorder giusto_pffft_zreorder
#define validate_pffft_simd giusto_validate_pffft_simd
