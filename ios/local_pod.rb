# Sets the attributes that CocoaPods requires of every pod, including one that is never published.
def describe_local_pod(spec, name, summary)
  spec.name = name
  spec.summary = summary
  spec.version = '1.0.0'
  spec.authors = 'Giusto'
  spec.homepage = 'https://example.invalid'
  spec.license = { :type => 'Proprietary' }
  spec.source = { :git => '' }
  spec.platforms = { :ios => min_ios_version_supported }
end
